import type {
  AuthPurpose,
  ImportDraft,
  Language,
  PremiumFeature,
  ReservationListName,
  Product,
  VerificationLink,
  VerificationRequest,
} from "@cloche/domain";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { PhotoFile } from "@/domain/device/photo-service.interface";

// React Navigation needs type aliases here: an interface has no implicit index signature.

export type AuthStackParams = {
  SignIn: undefined;
  VerificationRequest: { purpose: AuthPurpose; email: string };
};

export type DrawerParams = {
  Home: undefined;
  Availability: undefined;
  Reservations: { list: ReservationListName } | undefined;
  Tables: undefined;
  Analytics: undefined;
  Team: undefined;
  Profile: undefined;
  Settings: undefined;
};

export type MenuStackParams = {
  /** `filter` is "flagged" or the ID of the one category to display. */
  MenuEditor: { menuId: string; filter?: string };
  MenuForm: { menuId?: string };
  MenuOrder: undefined;
  CategoryForm: { menuId: string; categoryId?: string; continuesToProduct?: boolean };
  ProductForm: { menuId: string; categoryId?: string; productId?: string };
  UndeclaredAllergens: { menuId: string };
};

export type CaptureStackParams = {
  GuidedCapture: { productId: string; replacedMediaId?: string };
  ModelViewer: { mediaId: string };
};

export type ImportStackParams = {
  Import: { menuId?: string };
  ImportReview: { draft: ImportDraft; menuId?: string };
};

export type DesignStackParams = {
  Design: { menuId: string };
  Preview: {
    menuId: string;
    language?: Language;
    draftProduct?: Product;
    draftPhotos?: PhotoFile[];
  };
  Campaigns: { menuId: string };
  CampaignForm: { menuId: string; campaignId?: string };
  Translations: { menuId: string };
};

export type TableStackParams = {
  TableCode: { tableId: string };
  TableForm: { tableId?: string };
  AllCodes: undefined;
  VenueCode: undefined;
};

export type SettingsStackParams = {
  Account: undefined;
  DisplayName: undefined;
  Password: undefined;
  DeleteAccount: undefined;
  Venues: undefined;
  CreateVenue: undefined;
  VenueSettings: undefined;
  DeleteVenue: undefined;
  InviteMember: undefined;
};

export type RootStackParams = {
  AuthStack: NavigatorScreenParams<AuthStackParams> | undefined;
  Verification: VerificationLink | VerificationRequest;
  NoVenue: undefined;
  Drawer: NavigatorScreenParams<DrawerParams> | undefined;
  MenuStack: NavigatorScreenParams<MenuStackParams>;
  CaptureStack: NavigatorScreenParams<CaptureStackParams>;
  ImportStack: NavigatorScreenParams<ImportStackParams>;
  DesignStack: NavigatorScreenParams<DesignStackParams>;
  TableStack: NavigatorScreenParams<TableStackParams>;
  SettingsStack: NavigatorScreenParams<SettingsStackParams>;
  FailedMutations: undefined;
  /** `feature` is what the plan blocked; it is absent when the user chose to upgrade. */
  Paywall: { feature?: PremiumFeature };
};

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

/** Props of a screen in a feature's stack: `FeatureScreenProps<MenuStackParams, "MenuForm">`. */
export type FeatureScreenProps<
  Params extends Record<string, object | undefined>,
  Name extends keyof Params & string,
> = CompositeScreenProps<StackScreenProps<Params, Name>, StackScreenProps<RootStackParams>>;
