export { CreateAccountForm } from './ui/CreateAccountForm';
