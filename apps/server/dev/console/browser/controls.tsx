import { X, type LucideIcon } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'primary';
  onClick(): void;
}

export function IconButton({ icon: Icon, label, variant = 'plain', onClick }: IconButtonProps): VNode {
  return (
    <button type="button" class={`icon-button ${variant}`} aria-label={label} title={label} onClick={onClick}>
      <Icon size={20} />
    </button>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): VNode {
  return (
    <label class="switch">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.currentTarget.checked)} />
    </label>
  );
}

export function ErrorMessage({ prefix, message }: { prefix: string; message: string | null }): VNode | null {
  if (!message) {
    return null;
  }
  return (
    <p class="error" role="alert">
      {prefix}: {message}
    </p>
  );
}

interface DialogProps {
  title: string;
  subtitle: string;
  children: ComponentChildren;
  onClose(): void;
}

export function Dialog({ title, subtitle, children, onClose }: DialogProps): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} aria-label={title} onClose={onClose}>
      <header>
        <div>
          <h2>{title}</h2>
          <p class="caption">{subtitle}</p>
        </div>
        <IconButton icon={X} label="Close" onClick={() => dialogRef.current?.close()} />
      </header>
      {children}
    </dialog>
  );
}
