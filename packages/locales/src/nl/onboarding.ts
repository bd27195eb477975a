export const onboarding = {
  signInUnavailable: 'Inloggen lukt nu niet, probeer het opnieuw',
  skip: 'Dat doe ik later',
  step: 'Stap {{step}} van {{stepCount}}',
  welcome: {
    title: 'Stuur het nu.\nVind het altijd.',
    message:
      'Stuur links, foto’s en spraakberichten door naar één WhatsApp-chat. Wij bewaren ze en maken elk woord vindbaar.',
    invited: 'Log in om je teamuitnodiging te accepteren.',
    email: 'E-mailadres',
    invalidEmail: 'Vul een e-mailadres in zoals naam@example.com.',
    submit: 'Mail me een inloglink',
    footnote: 'Geen wachtwoord nodig. Begin gratis.',
  },
  checkEmail: {
    title: 'Check je e-mail',
    message: 'We hebben een link naar {{email}} gestuurd. Open die op deze telefoon of vul hier de code in.',
    code: 'Inlogcode',
    submit: 'Inloggen',
    resendIn: 'Geen e-mail? Kijk in je spam of verstuur opnieuw over {{time}}.',
    resend: 'Opnieuw versturen',
    resent: 'We hebben je een nieuwe e-mail gestuurd.',
  },
  signInLink: {
    redeeming: 'Je wordt ingelogd',
    expiredTitle: 'Deze link is verlopen',
    expiredMessage: 'Een inloglink werkt één keer, {{minutes}} minuten lang.',
    requestNew: 'Nieuwe link aanvragen',
  },
  switchAccount: {
    title: 'Al ingelogd',
    message:
      'Je gebruikt {{email}}. Deze link kan een ander account openen, dus gebruik hem alleen als je erom hebt gevraagd.',
    unsynced_one:
      '{{count, number}} wijziging is nog niet gesynchroniseerd. Als je van account wisselt, gaat die verloren.',
    unsynced_other:
      '{{count, number}} wijzigingen zijn nog niet gesynchroniseerd. Als je van account wisselt, gaan die verloren.',
    stay: 'Ingelogd blijven',
    confirm: 'Van account wisselen',
  },
  link: {
    title: 'Koppel je WhatsApp',
    message: 'Stuur deze code naar Save Search, zodat we weten welke berichten van jou zijn.',
    copyCode: 'Code {{code}} kopiëren',
    codeCopied: 'Code gekopieerd',
    copyNumber: 'Nummer kopiëren',
    waiting: 'Wachten op je bericht…',
    send: 'Code sturen',
    openFailed: 'We konden WhatsApp niet openen. Stuur de code zelf naar het nummer hierboven.',
    expired: 'Die code is verlopen.',
    newCode: 'Nieuwe code aanvragen',
  },
  linked: {
    title: 'Je bent gekoppeld',
    message: 'Alles wat je vanaf {{phone}} stuurt, komt nu in je bibliotheek.',
    messageWithoutPhone: 'Alles wat je via WhatsApp stuurt, komt nu in je bibliotheek.',
    digest: 'Dagoverzicht',
    digestDescription: 'In het kort wat je hebt bewaard',
    digestTime: 'Tijdstip',
    finish: 'Naar mijn bibliotheek',
  },
};
