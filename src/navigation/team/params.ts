export type TeamParamList = {
  Team: undefined;
  InviteCode: undefined;
  Join: { token: string };
};
