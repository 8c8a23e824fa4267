import { useState } from 'react';
import { action } from 'storybook/actions';
import { Button } from '../primitives/Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ContentState, QueryState } from './ContentState';
import { Notice } from './Notice';
import { RadioRow } from './RadioRow';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';
import { SwitchRow } from './SwitchRow';

export default { title: 'Composites' };

const logPress = action('press');

export function Rows() {
  const [isOn, setIsOn] = useState(true);
  const [query, setQuery] = useState('pi');
  return (
    <>
      <SearchField label="Search your spots" value={query} onChangeText={setQuery} />
      <SectionHeader title="Community" action={{ label: 'See all', onPress: logPress }} />
      <Row
        icon="cog-outline"
        title="Settings"
        subtitle="Alerts, units"
        hasChevron
        onPress={logPress}
      />
      <SwitchRow icon="pine-tree" title="Pine forests" value={isOn} onChange={setIsOn} />
      <RadioRow title="Yearly" isSelected={isOn} onSelect={() => setIsOn(true)} />
      <RadioRow title="Monthly" isSelected={!isOn} onSelect={() => setIsOn(false)} />
    </>
  );
}

export const Notices = () => (
  <>
    <Notice message="Alerts are estimates, not guarantees." />
    <Notice tone="warning" title="Needs internet" />
    <Notice
      tone="danger"
      message="That didn’t work."
      action={{ label: 'Retry', onPress: logPress }}
    />
  </>
);

export const EmptyState = () => (
  <ContentState
    icon="map-marker-outline"
    title="No spots yet"
    action={{ label: 'Add here', onPress: logPress }}
  />
);

export const LoadingState = () => (
  <QueryState query={{ error: null, fetchStatus: 'fetching', refetch: logPress }} />
);

export const OfflineState = () => (
  <QueryState query={{ error: null, fetchStatus: 'paused', refetch: logPress }} />
);

export const ErrorState = () => (
  <QueryState query={{ error: new Error('sample'), fetchStatus: 'idle', refetch: logPress }} />
);

export function Confirmation() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete spot" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title="Delete Pine ridge?"
        message="This can’t be undone."
        confirmLabel="Delete"
        onConfirm={logPress}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
