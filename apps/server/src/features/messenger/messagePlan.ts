import type { Translator } from '@save-search/locales';
import type { User } from '../../database/tables/accounts.ts';
import type { InboundMessageRow } from '../../database/tables/messenger.ts';
import type { Services } from '../../services.ts';
import { refuseMessage, sendText, type ReplyTarget } from './replies.ts';

/** A message of a linked user. `t` translates to that user's language. */
export interface MessageContext {
  services: Services;
  user: User;
  message: InboundMessageRow;
  t: Translator;
}

/** Its transaction holds `lockUser`, and runs as the tables' owner. */
export type PlanContext = MessageContext & ReplyTarget;

/**
 * What a message does. Slow work, such as a download or a search, happens while the plan is made, outside any
 * transaction. The plan's writes and replies then commit together, exactly once.
 */
export interface MessagePlan {
  /** The plan waits until the sender's earlier messages are done. */
  isOrdered?: boolean;
  /** The message does not try to change the library, so `/undo` applies to the message before it. */
  isReadOnly?: boolean;
  applyPlan(context: PlanContext): Promise<void>;
}

export function planAnswer(text: string): MessagePlan {
  return { isReadOnly: true, applyPlan: (context) => sendText(context, text) };
}

export function planRefusal(reason: string): MessagePlan {
  return { applyPlan: (context) => refuseMessage(context, reason) };
}
