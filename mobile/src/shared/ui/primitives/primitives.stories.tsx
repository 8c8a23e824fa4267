import { useState } from 'react';
import { action } from 'storybook/actions';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { SegmentedControl } from './SegmentedControl';
import { Tag } from './Tag';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TextField } from './TextField';

export default { title: 'Primitives' };

const logPress = action('press');

export const Typography = () => (
  <>
    <Text variant="display">Pinecap</Text>
    <Text variant="title">Identify</Text>
    <Text variant="heading">Saffron milk cap</Text>
    <Text variant="scientific">Lactarius deliciosus</Text>
    <Text variant="label">Pine ridge, 1,742 m</Text>
    <Text>North side, under the old pines</Text>
    <Text variant="caption" color="textSecondary">
      No e-mail, no password.
    </Text>
    <Text variant="code">K7M4QX2P</Text>
  </>
);

export const Buttons = () => (
  <>
    <ButtonRow>
      <Button icon="camera-outline" label="Camera" onPress={logPress} />
      <Button variant="secondary" icon="image-outline" label="Library" onPress={logPress} />
    </ButtonRow>
    <Button variant="danger" label="Delete" onPress={logPress} />
    <Button variant="neutral" label="Cancel" onPress={logPress} />
    <Button isLoading label="Saving" onPress={logPress} />
    <Button isDisabled label="Start" onPress={logPress} />
    <TextButton label="Species guide" onPress={logPress} />
    <IconButton icon="chevron-left" label="Back" onPress={logPress} />
    <IconButton variant="floating" icon="layers-outline" label="Map layers" onPress={logPress} />
    <IconButton variant="primary" icon="magnify" label="Search" onPress={logPress} />
  </>
);

export const TextFields = () => (
  <>
    <TextField label="Name" placeholder="Your name" hint="No e-mail, no password." />
    <TextField label="Name" defaultValue="A" error="Enter a name of 2 to 30 characters." />
    <TextField label="Note" multiline />
  </>
);

export const Tags = () => (
  <Card>
    <Tag icon="lock-outline" label="Private" />
    <Tag tone="outline" label="Waiting to sync" />
    <Tag tone="accent" label="37 of 40 left today" />
    <Tag tone="strong" label="New" />
    <Tag tone="danger" icon="alert" label="Not saved" />
  </Card>
);

export const CardsAndAvatars = () => (
  <>
    <Card>
      <Avatar name="Ana" />
    </Card>
    <Card tone="accent">
      <Avatar icon="mushroom" size={64} />
    </Card>
    <Card tone="danger">
      <Text variant="label" color="danger">
        Dangerous lookalikes
      </Text>
    </Card>
  </>
);

export function Segments() {
  const [feed, setFeed] = useState('nearby');
  const options = [
    { value: 'nearby', label: 'Nearby' },
    { value: 'latest', label: 'Latest' },
  ];
  return <SegmentedControl label="Feed" options={options} value={feed} onChange={setFeed} />;
}
