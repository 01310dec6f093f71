export type AccountParamList = {
  Startup: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  /** The first screen of a user without an active member. */
  CreateCompany: undefined;
  Settings: undefined;
  Profile: undefined;
  CompanySettings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
