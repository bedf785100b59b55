import { hash } from 'node:crypto';

export const sha256 = (value) => hash('sha256', value);
