export const chat = {
  commands: {
    find: 'chercher',
    undo: 'annuler',
    help: 'aide',
    stop: 'stop',
  },
  help: `*Envoie ou transfère ce que tu veux garder*
Liens, photos, notes vocales, documents, lieux et idées. Un ✅ veut dire que c’est dans ta bibliothèque.

*Organiser*
Ajoute des #tags à n’importe quel message.
Réponds à un message enregistré pour ajouter une note ou des #tags.

*Commandes*
? pâtes ou /{{find}} pâtes – chercher dans ta bibliothèque
rappelle-moi vendredi à 17h d’appeler Anna – créer un rappel, aussi en réponse à un message enregistré (Premium)
/{{undo}} – mettre le dernier élément à la corbeille
/{{stop}} – désactiver le récap quotidien
/{{help}} – afficher ce message`,
  linked:
    'Cette discussion est maintenant associée à {{email}}. Envoie ou transfère un lien, une photo, une note vocale, un document, un lieu ou une idée pour l’enregistrer. Envoie /{{help}} pour découvrir le reste.',
  alreadySaved: 'Tu l’as déjà enregistré le {{date}}.',
  someAlreadySaved: 'Certains de ces liens étaient déjà dans ta bibliothèque, le premier depuis le {{date}}.',
  quotaWarning:
    'Tu as utilisé {{itemCount}} de tes {{limit}} éléments gratuits. Passe à Premium pour enregistrer sans limite : {{url}}',
  digestStopped: 'Ton récap quotidien est désactivé. Tu peux le réactiver dans les Réglages de l’app.',
  problems: {
    unlinked: 'Associe d’abord ce numéro dans l’app.',
    invalidCode: 'Ce code est incorrect ou a expiré. Demandes-en un autre dans l’app et envoie-le ici.',
    tooManyCodes: 'Trop de codes incorrects. Attends {{minutes}} minutes, puis demandes-en un autre dans l’app.',
    itemLimit:
      'Non enregistré : ta bibliothèque gratuite est pleine ({{limit}} éléments). Passe à Premium pour continuer : {{url}}',
    itemLimitPartial:
      'Seule une partie a été enregistrée : ta bibliothèque gratuite est pleine ({{limit}} éléments). Passe à Premium pour continuer : {{url}}',
    fileTooLarge: 'Fichier trop lourd ({{megabytes}} Mo max.).',
    noteTooLong: 'Non enregistré : une note peut contenir jusqu’à {{limit, number}} caractères.',
    downloadFailed: 'Non enregistré : impossible de télécharger ce fichier depuis WhatsApp. Renvoie-le.',
    unexpected: 'Il y a eu un problème avec ce message. Renvoie-le.',
    unsupported:
      'Ce type de message ne peut pas être enregistré. Envoie un lien, une photo, une vidéo, une note vocale, un document, un lieu, un contact ou du texte.',
  },
  undo: {
    done: '« {{title}} » est dans la corbeille. Tu peux le restaurer dans l’app.',
    doneMany_one: '{{count}} élément mis à la corbeille. Tu peux le restaurer dans l’app.',
    doneMany_many: '{{count}} d’éléments mis à la corbeille. Tu peux les restaurer dans l’app.',
    doneMany_other: '{{count}} éléments mis à la corbeille. Tu peux les restaurer dans l’app.',
    nothing: 'Rien à annuler : ton dernier message n’a rien ajouté à ta bibliothèque.',
  },
  search: {
    usage: 'Ajoute ce que tu cherches, comme ceci : ? recette de pâtes',
    tooLong: 'Une recherche peut contenir jusqu’à {{limit}} caractères.',
    noResults: 'Aucun résultat pour « {{query}} ». Essaie avec moins de mots, ou d’autres.',
    results_one: '{{count, number}} résultat pour « {{query}} ». Choisis-le pour le recevoir ici.',
    results_many: '{{count, number}} de résultats pour « {{query}} ». Choisis-en un pour le recevoir ici.',
    results_other: '{{count, number}} résultats pour « {{query}} ». Choisis-en un pour le recevoir ici.',
    bestResults:
      'Les {{shownCount}} meilleurs résultats sur {{total, number}} pour « {{query}} ». Choisis-en un pour le recevoir ici.',
    relatedResults: 'Aucun résultat exact pour « {{query}} », mais ceci s’en rapproche.',
    button: 'Voir les résultats',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Cet élément n’est plus dans ta bibliothèque.',
    openInApp: 'WhatsApp ne peut pas envoyer « {{title}} » ici. Ouvre-le dans l’app : {{url}}',
  },
};
