/** Every route and its parameters. Parameters carry ids and plain values, never callbacks. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TagField } from '@app/domain/items/tags';
import type { LineFilter } from '@app/features/audits/lineLists';

export type TabRoutes = {
  Stock: undefined;
  Scan: undefined;
  Audits: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  // Before the user is in a store
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  StoreSetup: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Stock
  Summary: undefined;
  Activity: undefined;

  // Items
  ItemDetail: { itemId: string };
  ItemForm:
    | { mode: 'create'; prefilledTag?: { field: TagField; tag: string } }
    | { mode: 'edit' | 'duplicate'; itemId: string }
    | { mode: 'fix'; rejectedMutationId: string };
  AdjustQuantity: { itemId: string };
  ItemPhoto: { itemId: string };

  // Scanning
  AuditScan: { auditId: string };
  MoveByScan: undefined;
  AttachTag: { field: TagField; tag: string };

  // Audits
  NewAudit: undefined;
  AuditSession: { auditId: string };
  AuditReport: { auditId: string };
  AuditLines: { auditId: string; filter: LineFilter; locationId?: string | null };
  ApplyCorrections: { auditId: string };

  // Spreadsheets and labels
  Import: undefined;
  Export: undefined;
  /** For one item, for the items of an import, or else for the stock list as it is filtered now. */
  Labels: { itemId?: string; createdSince?: string };

  // Settings
  StoreDetails: undefined;
  Members: undefined;
  Locations: undefined;
  PickLists: undefined;
  Sync: undefined;
  Account: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the same
    interface RootParamList extends StackRoutes {}
  }
}
