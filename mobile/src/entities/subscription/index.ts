export { useIsPro } from './model/use-is-pro';
