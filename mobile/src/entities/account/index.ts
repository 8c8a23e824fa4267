export { useAccount, useSetAccount, useUpdateAccount } from './api/account.queries';
export { useTimeZoneSync } from './model/use-time-zone-sync';
export { NameField, useNameForm } from './ui/NameField';
