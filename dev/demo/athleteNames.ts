function splitNames(names: string): string[] {
  return names.split(',').map(name => name.trim());
}

// The lengths (53, 41 and 103) are coprime, so thousands of athletes pass before a name repeats.
const FIRST_NAMES = {
  F: splitNames(`Maya, Sofia, Hannah, Imani, Chloé, Priya, Emma, Lucía, Naomi, Zoe, Aaliyah, Ingrid,
    Mei, Olivia, Talia, Camila, Freya, Yasmin, Grace, Noor, Elena, Keira, Amara, Jade, Leilani, Nina,
    Rosa, Sienna, Tess, Valentina, Willa, Ximena, Yuna, Zara, Ava, Bianca, Carmen, Dara, Esme, Fatima,
    Greta, Hana, Isla, Jasmine, Kaia, Lena, Marta, Nia, Paige, Renée, Sana, Thea, Vera`),
  M: splitNames(`Marcus, Diego, Ethan, Kofi, Liam, Mateo, Noah, Omar, Jonas, Andre, Hiro, Caleb,
    Tomás, Isaiah, Felix, Ravi, Samuel, Theo, Victor, Wesley, Xavier, Yusuf, Zane, Aiden, Bruno,
    Connor, Darius, Elias, Finn, Gabriel, Hugo, Idris, Jalen, Kenji, Luca, Malik, Nikolai, Oscar,
    Pablo, Rohan, Sebastian`),
};

const LAST_NAMES = splitNames(`Okafor, Lindqvist, Brennan, Carter, Dubois, Raman, Whitaker, Alvarez,
  Tanaka, Kowalski, Jefferson, Solberg, Chen, Hartley, Mizrahi, Ferreira, MacLeod, Haddad, Nguyen,
  Siddiqui, Petrova, O'Connell, Eze, Villanueva, Kealoha, Thompson, Moreno, Mensah, van Dijk, Bailey,
  Sutherland, Quintero, Park, Adeyemi, Gallagher, Romano, Ibarra, Novak, Laurent, Diallo, Müller,
  Sato, Campbell, Washington, Andersen, Fischer, Silva, Baptiste, Donovan, Fontaine, Malhotra,
  Papadakis, Ivanov, Abbott, Becker, Castillo, Delgado, Ellison, Foster, García, Hughes, Ito, Jensen,
  Kaplan, Larsen, Mbeki, Nakamura, Ortiz, Patel, Quinn, Reyes, Schneider, Torres, Underwood, Vargas,
  Walsh, Xu, Yamamoto, Zielinski, Armstrong, Boateng, Cruz, de Luca, Eriksson, Fitzgerald, Gutiérrez,
  Holloway, Iqbal, Johansson, Kim, Lombardi, Mitchell, Nwosu, Olsen, Pereira, Rasmussen, Santos,
  Takahashi, Usman, Vasquez, Wheeler, Young, Zhang`);

export function selectName(
  athleteIndex: number,
  sex: keyof typeof FIRST_NAMES,
): { firstName: string; lastName: string } {
  return {
    firstName: FIRST_NAMES[sex][athleteIndex % FIRST_NAMES[sex].length] ?? '',
    lastName: LAST_NAMES[athleteIndex % LAST_NAMES.length] ?? '',
  };
}
