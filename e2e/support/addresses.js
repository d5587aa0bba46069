import { getPorts } from '../../dev/scripts/stack';

export const PORTS = getPorts(100);
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
