const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

function formatCount(count, singular, plural) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

const STATUSES = {
  queued: {
    label: 'Waiting',
    tone: 'warning',
    summarize: () => 'Starts when the worker is free.',
  },
  running: {
    label: 'Importing',
    tone: 'brand',
    summarize: ({ progressPercent }) => `${progressPercent}% read. You can close this page.`,
  },
  succeeded: {
    label: 'Done',
    tone: 'success',
    summarize: ({ updatedWordCount, entryCount }) =>
      `${formatCount(updatedWordCount, 'word', 'words')} updated from ${formatCount(entryCount, 'entry', 'entries')}.`,
  },
  failed: {
    label: 'Failed',
    tone: 'danger',
    summarize: ({ errorMessage }) => `${errorMessage} No definitions were changed.`,
  },
};

function createRow(record) {
  const row = document.getElementById('import-template').content.cloneNode(true);
  const getField = (name) => row.querySelector(`[data-field="${name}"]`);
  const { label, tone, summarize } = STATUSES[record.status];
  const date = dateFormat.format(new Date(record.createdAt));

  getField('name').textContent = record.fileName;
  getField('badge').className = `badge tone-${tone}`;
  getField('status').textContent = label;
  getField('summary').textContent = summarize(record);
  getField('origin').textContent = `${date} · ${record.operatorEmail}`;
  row.querySelector('use').setAttribute('href', `icons.svg#${record.status}`);
  const progressBar = row.querySelector('progress');
  progressBar.value = record.progressPercent;
  progressBar.hidden = record.status !== 'running';
  return row;
}

/** Tells a screen reader about a new status, but not about each percent. */
function announceStatus(record) {
  const region = document.getElementById('latest-status');
  const announcement = record ? `Latest import: ${STATUSES[record.status].label}` : '';
  if (region.textContent !== announcement) region.textContent = announcement;
}

export function renderImports(imports) {
  document.getElementById('empty-state').hidden = imports.length > 0;
  document.getElementById('import-list').replaceChildren(...imports.map(createRow));
  announceStatus(imports[0]);
}
