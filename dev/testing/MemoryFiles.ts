import type { DownloadRequest, FilePath, Files, LocalFile } from '@app/device/types';

/** Files whose URI is `file:///` plus the path. */
export class MemoryFiles implements Files {
  /** By path: the Base64 content, or the address that the file was copied or downloaded from. */
  readonly contents = new Map<string, string>();

  async findFile(path: FilePath): Promise<string | null> {
    return this.contents.has(path) ? `file:///${path}` : null;
  }

  copyFile(sourceUri: string, path: FilePath): Promise<string> {
    return this.writeBase64(
      this.contents.get(sourceUri.replace('file:///', '')) ?? sourceUri,
      path,
    );
  }

  downloadFile({ url }: DownloadRequest, path: FilePath): Promise<string> {
    return this.writeBase64(url, path);
  }

  async readBase64(path: FilePath): Promise<string> {
    const content = this.contents.get(path);
    if (content === undefined) {
      throw new Error(`${path} does not exist`);
    }
    return content;
  }

  async writeBase64(content: string, path: FilePath): Promise<string> {
    this.contents.set(path, content);
    return `file:///${path}`;
  }

  async deletePath(path: FilePath): Promise<void> {
    [...this.contents.keys()]
      .filter(candidate => `${candidate}/`.startsWith(path.replace(/\/?$/, '/')))
      .forEach(candidate => this.contents.delete(candidate));
  }

  async createUploadBody({ uri, name }: LocalFile): Promise<FormData> {
    const body = new FormData();
    body.append('file', new Blob([uri]), name);
    return body;
  }
}
