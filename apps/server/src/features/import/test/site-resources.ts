import type { ServerResponse } from "node:http";

export const MENU_PAGE = `<html lang="de"><title>Speisekarte</title>
  <a href="getraenke.pdf">Getränke</a>
  <h2>Pizza</h2>
  <div><img src="margherita.jpg"><h3>Margherita</h3><span>9,50 €</span></div>
  <div><h3>Salami</h3><span>11,00 €</span></div>
  <div><h3>Gemüse</h3><span>10,50 €</span></div>`;

export function redirectTo(location: string) {
  return (response: ServerResponse) => void response.writeHead(302, { location }).end();
}
