import type { MediaLocation } from '../../src/device/MediaPicker';
import type { MediaFile } from '../device/standInMediaPicker';
import { createSampleSong, createSampleVideo } from './sampleMedia';

const TITLES = { files: 'Files', gallery: 'Photos' };
const ACCEPTED_TYPES = { files: 'audio/*,video/*', gallery: 'video/*' };

function convertDiskFile(file: File): MediaFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Stands in for the system's pickers, above the app as they are. */
export function chooseFile(location: MediaLocation): Promise<MediaFile | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'picker';
  dialog.setAttribute('aria-label', 'Preview picker');
  dialog.innerHTML = `<p class="label">Preview · ${TITLES[location]}</p>
    <input type="file" accept="${ACCEPTED_TYPES[location]}" hidden>`;
  const input = dialog.querySelector('input')!;

  return new Promise(resolve => {
    function closeDialog(file: MediaFile | null): void {
      dialog.remove();
      resolve(file);
    }

    function addButton(text: string, detail: string, onClick: () => void) {
      const button = dialog.appendChild(document.createElement('button'));
      button.innerHTML = `${text} <span class="label">${detail}</span>`;
      button.onclick = onClick;
    }

    if (location === 'files') {
      addButton('Sample song', '3:00', () => closeDialog(createSampleSong()));
    }
    addButton('Sample video', '30 s', () => closeDialog(createSampleVideo()));
    addButton('From this computer…', '', () => input.click());
    addButton('Cancel', '', () => closeDialog(null));
    input.onchange = () => closeDialog(convertDiskFile(input.files![0]));
    dialog.oncancel = () => closeDialog(null);
    document.body.append(dialog);
    dialog.showModal();
  });
}
