export const trash = {
  retention: 'Verwijderde kaarten blijven hier {{days, number}} dagen en zijn daarna definitief weg.',
  daysLeft_one: 'Nog {{count, number}} dag',
  daysLeft_other: 'Nog {{count, number}} dagen',
  restore: 'Terugzetten',
  restoreNamed: '{{title}} terugzetten',
  restored: 'Terug in je bibliotheek',
  emptyTitle: 'De prullenbak is leeg',
  emptyTrash: 'Prullenbak legen',
  confirmation: {
    title: 'Prullenbak legen?',
    message:
      'Alle kaarten in de prullenbak worden definitief verwijderd, met foto’s en bestanden. Dit kun je niet ongedaan maken.',
    confirm: 'Definitief verwijderen',
    rejectedRestore:
      'Een kaart die je hebt teruggezet, staat nog in de prullenbak. Tik eerst in de bibliotheek op Bekijken om het opnieuw te proberen of de wijziging weg te gooien.',
  },
};
