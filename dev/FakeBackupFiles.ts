import type { BackupFileService } from '../src/features/backup/application/services';
import type { FakePhotoStorage } from './FakePhotoStorage';

export class FakeBackupFiles implements BackupFileService {
  constructor(private readonly photoStorage: FakePhotoStorage) {}
}
