import { postJson, sendRequest } from './api.js';
import { handleSubmit } from './handleSubmit.js';

export function getResetToken() {
  return new URLSearchParams(location.hash.slice(1)).get('reset');
}

export function bindAccountForms({ onAccountChange }) {
  const signInForm = document.getElementById('sign-in-form');
  const signInNotice = document.getElementById('sign-in-notice');
  const forgotNotice = document.getElementById('forgot-notice');
  const resetForm = document.getElementById('reset-form');

  handleSubmit(signInForm, async (fields) => {
    signInNotice.textContent = '';
    await sendRequest('login', { method: 'POST', body: new URLSearchParams(fields) });
    signInForm.reset();
    await onAccountChange();
  });

  handleSubmit(document.getElementById('sign-out-form'), async () => {
    await sendRequest('logout', { method: 'POST' });
    await onAccountChange();
  });

  handleSubmit(document.getElementById('forgot-form'), async (fields) => {
    forgotNotice.textContent = '';
    await postJson('forgot-password', { email: fields.get('email') });
    forgotNotice.textContent = 'If that address belongs to an operator, the link is on its way.';
  });

  handleSubmit(resetForm, async (fields) => {
    await postJson('reset-password', { token: getResetToken(), password: fields.get('password') });
    resetForm.reset();
    history.replaceState(null, '', location.pathname);
    signInNotice.textContent = 'Password saved. Sign in with it now.';
    await onAccountChange();
  });
}
