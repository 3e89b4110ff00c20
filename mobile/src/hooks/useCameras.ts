import { camerasEndpoint } from '../api/endpoints';
import type { Camera } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function useCameras(): Resource<Camera[]> {
  return useResource(camerasEndpoint);
}
