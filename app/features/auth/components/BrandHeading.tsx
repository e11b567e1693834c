import { StyleSheet, View } from 'react-native';

import { Logo } from '@app/components/Logo';
import { Text } from '@app/components/Text';

export function BrandHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.heading}>
      <Logo />
      <Text role="heading" variant="largeTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingTop: 20,
    paddingBottom: 32,
  },
  title: { marginTop: 14 },
});
