/** Opens the browser's file picker, and gives nothing if the user backs out. */
export const chooseFile = (accept = '') =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
