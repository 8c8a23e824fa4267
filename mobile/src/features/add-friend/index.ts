export { AddFriendForm } from './ui/AddFriendForm';
export { CodeScanner } from './ui/CodeScanner';
export { InvitationListener, InvitationPrompt } from './ui/InvitationPrompt';
