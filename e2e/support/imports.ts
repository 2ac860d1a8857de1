import { tap } from './steps';

export const csvFile = (name, text) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

export const NOTEBOOK = csvFile(
  'potager.csv',
  `Potager 2024;;;;;;
Date;Planche;Légume;Travail;Quantité;Coût;Météo
02/03/2024;Serre;Carottes;Semis;2 sachets;5,40 €;pluie
04/05/2024;serre;carotte;Arrosage;60 l;;
06/07/2024;Serre;Carotte;Récolte;12 bottes;;soleil
08/07/2024;Grand carré;Fraises;Cueillette;750 g;;
30/02/2024;Grand carré;Fraises;Récolte;1 kg;;
Total;;;;;5,40 €;`,
);

export async function chooseFiles(page, files, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles(files);
}
