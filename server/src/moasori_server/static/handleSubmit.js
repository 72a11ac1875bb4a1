/** Runs `submit(formData)` with the form's button disabled, and shows its error in the form. */
export function handleSubmit(form, submit) {
  const submitButton = form.querySelector('button:not([type="button"])');
  const errorMessage = form.querySelector('[role="alert"]');

  form.addEventListener('input', () => {
    errorMessage.textContent = '';
  });
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    errorMessage.textContent = '';
    submitButton.disabled = true;
    try {
      await submit(new FormData(form));
    } catch (error) {
      errorMessage.textContent = error.message;
    } finally {
      submitButton.disabled = false;
    }
  });
}
