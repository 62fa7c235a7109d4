import { codeGroups } from '@crop-pool/core';
import type { ComponentChildren, VNode } from 'preact';
import { Icon, Medallion, type IconName } from './icon';

const UNIT_SPACE = /(?<!\d)\u00a0|\u00a0(?!\d)/g;

/** The one large figure of a page. To keep its digits on one line, a long one is smaller and its unit may wrap. */
export function Lead({ label, note, figure }: { label: string; note?: string; figure: string }): VNode {
  return (
    <div>
      <p class="soft">{label}</p>
      <p class={figure.length > 14 ? 'lead long' : 'lead'}>
        <bdi>{figure.replace(UNIT_SPACE, ' ')}</bdi>
      </p>
      {note && <p class="note">{note}</p>}
    </div>
  );
}

interface RowProps {
  label: string;
  note?: string;
  /** Its value is words, which may wrap beside the label. A figure moves under the label instead. */
  wordy?: boolean;
  children: ComponentChildren;
}

/** A ruled line of the ledger, inside a `dl`. */
export function Row({ label, note, wordy, children }: RowProps): VNode {
  return (
    <div class="row">
      <dt>
        {label}
        {note && <small>{note}</small>}
      </dt>
      <dd class={wordy ? 'wordy' : undefined}>{children}</dd>
    </div>
  );
}

export function Figure({ children }: { children: string }): VNode {
  return <bdi class="figure">{children}</bdi>;
}

/** SVG, because the content security policy allows no style attribute to carry a width. */
export function Bar({ percent, muted }: { percent: number; muted?: boolean }): VNode {
  return (
    <svg class={muted ? 'bar pointing soft' : 'bar pointing'} aria-hidden="true">
      <rect width={`${percent}%`} height="100%" />
    </svg>
  );
}

export function Notice({ tone, children }: { tone: 'caution' | 'danger'; children: string }): VNode {
  return (
    <p class={`notice ${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon name={tone === 'danger' ? 'warning' : 'info'} />
      <span>{children}</span>
    </p>
  );
}

export interface StampLook {
  /** `pencil`: the pool does not have it yet. `spent`: it no longer counts. */
  kind: 'recorded' | 'pencil' | 'spent';
  icon: IconName;
}

export function Stamp({ kind, icon, children }: StampLook & { children: string }): VNode {
  return (
    <p class={`stamp ${kind}`} role="status">
      <Icon name={icon} />
      {children}
    </p>
  );
}

/** Spaced in groups for the eye, yet copied as one word. */
export function Code({ id, code, group }: { id: string; code: string; group?: number }): VNode {
  return (
    <code id={id} dir="ltr">
      {codeGroups(code, group).map((part) => (
        <span>{part}</span>
      ))}
    </code>
  );
}

export function Message({ icon, title, text }: { icon: IconName; title?: string; text: string }): VNode {
  return (
    <div class="message">
      <Medallion icon={icon} />
      {title && <h2>{title}</h2>}
      <p>{text}</p>
    </div>
  );
}
