import { uploadExport } from './api.js';
import { handleSubmit } from './handleSubmit.js';

// The server enforces this limit; checking it here saves sending the file.
const MAX_UPLOAD_BYTES = 500e6;

const form = document.getElementById('upload-form');
const fileInput = form.elements.file;
const fileName = document.getElementById('file-name');
const fileSize = document.getElementById('file-size');
const emptyLabels = { name: fileName.textContent, size: fileSize.textContent };

function formatSize(byteCount) {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function showSelectedFile() {
  const [file] = fileInput.files;
  fileName.textContent = file ? file.name : emptyLabels.name;
  fileSize.textContent = file ? formatSize(file.size) : emptyLabels.size;
}

function showProgress(percent) {
  document.getElementById('upload-progress').value = percent;
  document.getElementById('upload-percent').textContent = `Uploading ${percent}%`;
  // Once the last byte is sent, aborting no longer stops the import.
  document.getElementById('cancel-button').disabled = percent === 100;
}

function setUploading(isUploading) {
  fileInput.disabled = isUploading;
  document.getElementById('upload-status').hidden = !isUploading;
  window.onbeforeunload = isUploading ? (event) => event.preventDefault() : null;
}

async function uploadSelectedFile() {
  const [file] = fileInput.files;
  if (!file) throw new Error('Choose a file first.');
  if (file.size > MAX_UPLOAD_BYTES) throw new Error('This file is over the limit of 500 MB.');

  const controller = new AbortController();
  document.getElementById('cancel-button').onclick = () => controller.abort();
  showProgress(0);
  setUploading(true);
  try {
    await uploadExport(file, { onProgress: showProgress, signal: controller.signal });
  } finally {
    setUploading(false);
  }
  if (!controller.signal.aborted) form.reset();
  showSelectedFile();
}

export function bindUploadForm() {
  fileInput.addEventListener('change', showSelectedFile);
  handleSubmit(form, uploadSelectedFile);
}
