import { useEffect, useState } from 'preact/hooks';

interface Attachments {
  files: File[];
  addFiles(files: FileList | null | undefined): void;
  removeFile(file: File): void;
}

/** Holds the files that wait to be sent, including those that are pasted or dropped anywhere on the page. */
export function useAttachments(): Attachments {
  const [files, setFiles] = useState<File[]>([]);

  function addFiles(fileList: FileList | null | undefined): void {
    const addedFiles = [...(fileList ?? [])];
    setFiles((currentFiles) => [...currentFiles, ...addedFiles]);
  }

  useEffect(() => {
    function handleDrop(event: DragEvent): void {
      if (event.dataTransfer?.files.length) {
        event.preventDefault();
        addFiles(event.dataTransfer.files);
      }
    }
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('paste', (event) => addFiles(event.clipboardData?.files), { signal });
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  }, []);

  return {
    files,
    addFiles,
    removeFile: (file) => setFiles((currentFiles) => currentFiles.filter((candidate) => candidate !== file)),
  };
}
