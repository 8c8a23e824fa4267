import { parseInvitationLink } from '@pinecap/contracts/friends';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { useEffect } from 'react';
import { InvitationSheet } from './InvitationSheet';

/** Belongs to the device, so that an invitation survives onboarding and a restart. */
const pendingCodePreference: Preference<string | null> = {
  scope: 'device',
  key: 'pendingFriendCode',
  defaultValue: null,
};

/** Stores the code of an opened invitation link, with or without an account. */
export function InvitationListener() {
  const { system } = useServices();
  const [, setPendingCode] = usePreference(pendingCodePreference);
  useEffect(
    () =>
      system.subscribeToLinks((url) => {
        const friendCode = parseInvitationLink(url);
        if (friendCode) void setPendingCode(friendCode);
      }),
    [system, setPendingCode],
  );
  return null;
}

/** Asks the signed-in user about the stored invitation. A link alone never adds a friend. */
export function InvitationPrompt() {
  const [pendingCode, setPendingCode] = usePreference(pendingCodePreference);
  if (!pendingCode) return null;
  return (
    <InvitationSheet
      key={pendingCode}
      friendCode={pendingCode}
      onClose={() => setPendingCode(null)}
    />
  );
}
