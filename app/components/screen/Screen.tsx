import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Toast } from '../overlays/ToastProvider';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { ScreenFooter } from './ScreenFooter';
import { BackButton, ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

/** What every screen shows below its title, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  title?: string;
  /** Shows the title large, below the header. For the first screen of a tab. */
  hasLargeTitle?: boolean;
  /** Shows a back button with this text. */
  backLabel?: string;
  /** Takes the back button's position. */
  leading?: ReactNode;
  /** `TextButton`s or `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** A `Button`, or an array of keyed ones, fixed at the bottom. */
  footer?: ReactNode;
  /** A line above the footer's buttons, such as why one is disabled. */
  footerNote?: string;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The scaffold of a screen: safe areas, keyboard, header, banner, toast and footer. */
export function Screen({
  title,
  hasLargeTitle,
  backLabel,
  leading,
  actions,
  footer,
  footerNote,
  isScrollable = true,
  children,
}: ScreenProps) {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const banner = useContext(ScreenBannerContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}
    >
      <ScreenHeader
        leading={backLabel ? <BackButton label={backLabel} /> : leading}
        title={hasLargeTitle ? undefined : title}
        actions={actions}
      />
      {hasLargeTitle && (
        <Text role="heading" variant="largeTitle" style={styles.largeTitle}>
          {title}
        </Text>
      )}
      {banner}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
        {isFocused && <Toast />}
      </View>
      {footer ? (
        <ScreenFooter note={footerNote} bottomInset={bottomInset} buttons={footer} />
      ) : null}
    </KeyboardAvoidingView>
  );
}

type ModalScreenProps = Omit<ScreenProps, 'hasLargeTitle' | 'backLabel' | 'leading'> & {
  closeLabel?: string;
};

/** The scaffold of a form or a task that the user finishes or cancels. */
export function ModalScreen({ closeLabel = 'Cancel', ...props }: ModalScreenProps) {
  const navigation = useNavigation();
  const closeButton = <TextButton label={closeLabel} onPress={() => navigation.goBack()} />;
  return <Screen leading={closeButton} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  largeTitle: { marginHorizontal: SCREEN_MARGIN, marginTop: -6, marginBottom: 10 },
});
