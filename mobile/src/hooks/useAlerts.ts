import { alertsEndpoint } from '../api/endpoints';
import type { Alert } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function useAlerts(): Resource<Alert[]> {
  return useResource(alertsEndpoint);
}
