export interface CameraService {}
