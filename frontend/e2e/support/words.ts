const PAIRS = `el agua=water|la casa=house|el perro=dog|el gato=cat|el libro=book|la mesa=table|la silla=chair|la ventana=window|
la puerta=door|la calle=street|la ciudad=city|el niño=child|la mañana=morning|la noche=night|el pan=bread|la leche=milk|
el queso=cheese|la manzana=apple|el árbol=tree|el río=river|la montaña=mountain|el sol=sun|la luna=moon|la lluvia=rain|
comer=to eat|beber=to drink|dormir=to sleep|hablar=to speak|pequeño=small|¿dónde?=where?`;

/** Thirty Spanish and English pairs, as Quizlet exports them. */
export const WORDS = PAIRS.replace(/\|\n?/g, '\n').replaceAll('=', '\t');
