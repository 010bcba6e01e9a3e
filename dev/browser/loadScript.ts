/** Loads `url` from dev/public with a script tag, which keeps it out of the native bundles. */
export function loadScript(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`Failed to load the script ${url}.`));
    document.head.append(script);
  });
}
