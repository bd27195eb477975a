export const chat = {
  /** Each one follows a slash, and is one lowercase word. */
  commands: {
    find: 'find',
    undo: 'undo',
    help: 'help',
    stop: 'stop',
  },
  help: `*Send or forward anything to save it*
Links, photos, voice notes, documents, places and thoughts. A ✅ means it’s in your library.

*Organize*
Add #tags to any message.
Reply to a saved message to add a note or #tags.

*Commands*
? pasta or /{{find}} pasta – search your library
remind me Friday at 5 to call Anna – set a reminder, also as a reply to a saved message (Premium)
/{{undo}} – move your last save to Trash
/{{stop}} – turn off the daily digest
/{{help}} – show this message`,
  linked:
    'This chat is now linked to {{email}}. Send or forward a link, photo, voice note, document, place or thought to save it. Send /{{help}} to see what else you can do.',
  alreadySaved: 'You first saved this on {{date}}.',
  someAlreadySaved: 'Some of these links were already in your library, the first since {{date}}.',
  quotaWarning: 'You’ve used {{itemCount}} of your {{limit}} free saves. Upgrade for unlimited saves: {{url}}',
  digestStopped: 'Your daily digest is off. You can turn it back on in the app’s Settings.',
  problems: {
    unlinked: 'Link this number in the app first.',
    invalidCode: 'That code is wrong or has expired. Get a new one in the app and send it here.',
    tooManyCodes: 'Too many wrong codes. Wait {{minutes}} minutes, then get a new one in the app.',
    itemLimit: 'Not saved: your free library is full ({{limit}} items). Upgrade to keep saving: {{url}}',
    itemLimitPartial:
      'Only some of these were saved: your free library is full ({{limit}} items). Upgrade to keep saving: {{url}}',
    fileTooLarge: 'File too large (max {{megabytes}} MB).',
    noteTooLong: 'Not saved: a note can have up to {{limit, number}} characters.',
    downloadFailed: 'Not saved: this file couldn’t be downloaded from WhatsApp. Please send it again.',
    unexpected: 'Something went wrong with this message. Please send it again.',
    unsupported:
      'This kind of message can’t be saved. Send a link, photo, video, voice note, document, place, contact or text.',
  },
  undo: {
    done: 'Moved “{{title}}” to Trash. You can restore it in the app.',
    doneMany_one: 'Moved {{count}} item to Trash. You can restore it in the app.',
    doneMany_other: 'Moved {{count}} items to Trash. You can restore them in the app.',
    nothing: 'Nothing to undo: your last message didn’t add anything to your library.',
  },
  search: {
    usage: 'Add what you’re looking for, like this: ? pasta recipe',
    tooLong: 'A search can have up to {{limit}} characters.',
    noResults: 'Nothing found for “{{query}}”. Try fewer or different words.',
    results_one: '{{count}} match for “{{query}}”. Choose it to get it here.',
    results_other: '{{count, number}} matches for “{{query}}”. Choose one to get it here.',
    bestResults: 'The best {{shownCount}} of {{total, number}} matches for “{{query}}”. Choose one to get it here.',
    relatedResults: 'No exact match for “{{query}}”, but here’s what looks related.',
    /** At most 20 characters. */
    button: 'Show results',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'That item is no longer in your library.',
    openInApp: 'WhatsApp can’t send “{{title}}” here. Open it in the app: {{url}}',
  },
};
