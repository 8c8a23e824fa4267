export { EditFindScreen } from './EditFindScreen';
export { PostFindScreen } from './PostFindScreen';
