import type { ReactNode } from 'react';

export const SpotsProvider = ({ children }: { children: ReactNode }) => children;
