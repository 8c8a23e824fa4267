export const InvitationListener = () => null;
export const InvitationPrompt = () => null;
