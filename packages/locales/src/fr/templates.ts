export const templates = {
  bodies: {
    reminder_due: '⏰ Voici le rappel que tu as créé : {{text}}. Tu peux gérer tes rappels dans l’app Save Search.',
    item_reminder_due: '⏰ Voici le rappel que tu as créé : {{text}}. Ouvre {{url}} pour voir ce que tu as enregistré.',
    daily_digest:
      'Ton récap quotidien est prêt. Éléments enregistrés ces dernières 24 heures : {{savedCount}}. Ouvre {{url}} pour les voir.',
    monthly_summary:
      'Voici le bilan de tes reçus pour {{month}}. Nombre de reçus : {{receiptCount}}. Montant total : {{amounts}}. Le tableau complet est dans l’app Save Search.',
    premium_ended:
      'Ton offre Premium a pris fin, les rappels et automatisations sont donc en pause. Rappels prévus qui ont été annulés : {{reminderCount}}. Tout ce que tu as enregistré reste à toi.',
  },
  stopDigestButton: 'Arrêter les récaps',
};
