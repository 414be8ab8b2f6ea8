export interface PermissionService {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves with whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}
