import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Preview } from './usePreview.ts';

/** The 844-pixel screen and its bezel. */
const FRAME_HEIGHT = 868;

export function PhoneFrame({ preview }: { preview: Preview }): VNode {
  const sectionRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);

  useLayoutEffect(() => {
    function updateScale(): void {
      setScale(Math.min(1, (sectionRef.current?.clientHeight ?? FRAME_HEIGHT) / FRAME_HEIGHT));
    }
    updateScale();
    window.addEventListener('resize', updateScale);
    return () => window.removeEventListener('resize', updateScale);
  }, []);

  return (
    <section ref={sectionRef} class="preview" style={{ '--scale': scale }}>
      <div class="phone">
        <iframe ref={preview.frameRef} src={preview.url} title="Phone preview" />
        {!preview.controls && (
          <div class="launch-screen" role="status" aria-label="Starting the app">
            <img class="app-icon" src="/icon.svg" alt="" />
          </div>
        )}
        <div class="bezel" />
      </div>
    </section>
  );
}
