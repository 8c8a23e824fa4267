export { ModerationMenu } from './ui/ModerationMenu';
export { RelationSheet } from './ui/RelationSheet';
