import type { FileService, PickedFile } from '@/services/appServices';

/** Downloads stand in for sharing and saving. The report downloads as HTML, which a browser can print. */
export const browserFileService: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    downloadFile(fileName, new Blob([text], { type: mimeType }));
  },
  async saveTextFile(file) {
    await browserFileService.shareTextFile(file);
    return true;
  },
  async sharePdf({ fileName, html }) {
    downloadFile(fileName.replace(/\.pdf$/, '.html'), new Blob([html], { type: 'text/html' }));
  },
  pickFile() {
    return new Promise<PickedFile | null>((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
};

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
