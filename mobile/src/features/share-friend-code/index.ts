export { FriendCodeCard } from './ui/FriendCodeCard';
