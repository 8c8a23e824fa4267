export { createAnalysisValues, createEditValues } from './model/find-form';
export { DeleteFindButton } from './ui/DeleteFindButton';
export { DraftFindForm } from './ui/DraftFindForm';
export { FindForm } from './ui/FindForm';
