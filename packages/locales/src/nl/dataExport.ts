export const dataExport = {
  title: 'Alles exporteren',
  summary: 'CSV, JSON',
  message: 'Neem een kopie van je hele bibliotheek mee, met elk abonnement. De prullenbak zit er niet bij.',
  formats: {
    csv: { title: 'CSV', description: 'Eén rij per item, voor spreadsheets' },
    json: { title: 'JSON', description: 'Items, tags, herinneringen en bonnen' },
    zip: { title: 'ZIP', description: 'Ook je foto’s, opnamen, bestanden en artikelen' },
  },
  preparing: 'Je bestand voorbereiden…',
  downloaded: '{{size}} gedownload…',
};
