import type { PermissionResponse } from 'expo';
import type { Permission } from '../services/media.ts';

export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => (await getResponse()).status,
    request: async () => (await requestResponse()).status,
  };
}
