import type { Taxonomy } from './taxonomy.ts';

export const en: Taxonomy = {
  topics: {
    recipe: {
      name: 'recipe',
      keyphrases:
        'ingredient, tablespoon, teaspoon, tbsp, tsp, preheat, simmer, bake, marinate, saute, how to cook, slow cooker, air fryer',
    },
    food: {
      name: 'food',
      keyphrases:
        'cooking, chef, dinner, lunch, breakfast, brunch, meal, snack, dessert, pizza, pasta, burger, sandwich, salad, soup, cake, chocolate, cheese, bread, chicken, vegan, coffee, wine, beer, cocktail, delicious',
    },
    restaurant: {
      name: 'restaurant',
      keyphrases:
        'cafe, bistro, trattoria, pizzeria, bakery, diner, pub, steakhouse, michelin, tasting menu, coffee shop',
    },
    travel: {
      name: 'travel',
      keyphrases:
        'trip, flight, hotel, vacation, airline, airport, itinerary, boarding pass, passport, tourist, tourism, traveler, destination, cruise, resort, hostel, airbnb, beach, island, getaway, sightseeing',
    },
    outdoors: {
      name: 'outdoors',
      keyphrases: 'hike, hiking, trail, camping, campsite, tent, climbing, kayak, fishing, backpacking',
    },
    toDo: { name: 'to-do', keyphrases: "todo, remember to, don't forget, checklist, errand, remind me" },
    shopping: {
      name: 'shopping',
      keyphrases:
        'shopping list, grocery, wishlist, add to cart, coupon, discount, promo code, black friday, free shipping, in stock',
    },
    gifts: { name: 'gifts', keyphrases: 'gift, gift idea, birthday present, christmas present' },
    events: { name: 'events', keyphrases: 'ticket, rsvp, invitation, festival, meetup, birthday party, doors open' },
    health: {
      name: 'health',
      keyphrases:
        'healthy, doctor, dentist, hospital, patient, medical, medicine, prescription, symptom, disease, cancer, diabetes, vaccine, flu, sleep, diet, nutrition, weight loss, stress, anxiety, depression, therapy, meditation, mindfulness, wellness',
    },
    fitness: {
      name: 'fitness',
      keyphrases: 'workout, gym, exercise, yoga, pilates, cardio, squat, deadlift, marathon, strength training',
    },
    sports: {
      name: 'sports',
      keyphrases:
        'sport, football, soccer, basketball, baseball, tennis, golf, hockey, cricket, rugby, boxing, olympic, athlete, championship, playoff, world cup, super bowl, premier league, nba, nfl, quarterback, coach, tournament',
    },
    finance: {
      name: 'finance',
      keyphrases:
        'money, financial, budget, saving, tax, debt, loan, mortgage, credit, credit card, bank, investing, investment, stock market, index fund, retirement, pension, insurance, interest rate, bitcoin',
    },
    business: {
      name: 'business',
      keyphrases:
        'company, ceo, startup, entrepreneur, corporate, corporation, revenue, profit, merger, economy, industry, investor, wall street, leadership, employee, worker, retailer',
    },
    marketing: {
      name: 'marketing',
      keyphrases: 'seo, advertising, branding, copywriting, conversion rate, landing page',
    },
    career: {
      name: 'career',
      keyphrases: 'job interview, job offer, job search, resume, cv, cover letter, salary, hiring, recruiter',
    },
    work: {
      name: 'work',
      keyphrases:
        'meeting, meeting notes, agenda, deadline, client, roadmap, standup, stakeholder, action item, okr, colleague',
    },
    productivity: {
      name: 'productivity',
      keyphrases: 'productive, habit, time management, procrastination, pomodoro, note-taking, deep work',
    },
    technology: {
      name: 'technology',
      keyphrases:
        'tech, gadget, smartphone, iphone, ipad, android, laptop, computer, app, internet, google, microsoft, facebook, samsung, hacker, cybersecurity, robot, wifi, silicon valley',
    },
    programming: {
      name: 'programming',
      keyphrases:
        'coding, developer, source code, javascript, typescript, python, sql, css, api, git, github, compiler, database, postgresql, docker, kubernetes, linux, open source, debugging, react native',
    },
    artificialIntelligence: {
      name: 'AI',
      keyphrases:
        'artificial intelligence, machine learning, deep learning, neural network, language model, llm, chatgpt, chatbot',
    },
    design: {
      name: 'design',
      keyphrases: 'typography, font, logo, ux, ui, figma, wireframe, color palette, user interface, graphic design',
    },
    science: {
      name: 'science',
      keyphrases:
        'scientist, scientific, physics, chemistry, biology, astronomy, astronomer, astronaut, nasa, planet, mars, galaxy, telescope, spacecraft, asteroid, quantum, dna, evolution, fossil, dinosaur, experiment, researcher',
    },
    environment: {
      name: 'environment',
      keyphrases:
        'environmental, climate, global warming, pollution, emission, carbon, renewable, fossil fuel, recycling, sustainability, wildlife, endangered, conservation, ocean, drought, wildfire, hurricane, oil spill',
    },
    education: {
      name: 'education',
      keyphrases:
        'school, teacher, teaching, student, college, university, classroom, campus, exam, homework, curriculum, lecture, tuition, scholarship',
    },
    languages: {
      name: 'languages',
      keyphrases: 'vocabulary, grammar, pronunciation, conjugation, verb, flashcard, duolingo, language learning',
    },
    history: { name: 'history', keyphrases: 'historian, ancient, medieval, empire, dynasty, archaeology, world war' },
    philosophy: {
      name: 'philosophy',
      keyphrases: 'philosopher, stoicism, stoic, ethics, existentialism, free will, plato, nietzsche',
    },
    religion: {
      name: 'religion',
      keyphrases:
        'religious, god, faith, church, pope, bible, jesus, christian, catholic, muslim, islam, mosque, quran, jewish, rabbi, hindu, buddhist, prayer, spiritual, pastor, bishop, atheist, ramadan',
    },
    politics: {
      name: 'politics',
      keyphrases:
        'political, politician, election, president, presidential, prime minister, government, parliament, congress, senate, senator, governor, democrat, republican, gop, white house, vote, voter, legislation, immigration, supreme court',
    },
    crime: {
      name: 'crime',
      keyphrases:
        'criminal, police, cop, murder, homicide, killer, killed, shooting, gunman, arrest, arrested, suspect, robbery, theft, assault, stabbing, kidnapping, prison, jail, sentenced, guilty, charged with',
    },
    legal: {
      name: 'legal',
      keyphrases:
        'contract, lawyer, attorney, lawsuit, clause, agreement, notary, terms and conditions, power of attorney',
    },
    home: {
      name: 'home',
      keyphrases:
        'decor, furniture, interior design, living room, bedroom, bathroom, kitchen, sofa, renovation, cleaning, laundry, declutter, household, house, ikea, wallpaper, plumber',
    },
    realEstate: {
      name: 'real estate',
      keyphrases: 'apartment, for rent, landlord, tenant, lease, realtor, square feet, floor plan',
    },
    garden: {
      name: 'garden',
      keyphrases: 'gardening, houseplant, seedling, soil, compost, pruning, repot, perennial, raised bed',
    },
    crafts: { name: 'DIY', keyphrases: 'craft, handmade, knitting, crochet, sewing, woodworking, pottery, embroidery' },
    cars: {
      name: 'cars',
      keyphrases: 'car, vehicle, suv, motorcycle, tire, tyre, mechanic, oil change, parking, parked, test drive',
    },
    pets: { name: 'pets', keyphrases: 'pet, dog, puppy, cat, kitten, vet, veterinarian' },
    parenting: {
      name: 'parenting',
      keyphrases:
        'parent, kid, child, children, baby, toddler, newborn, teen, mom, dad, motherhood, fatherhood, daughter, pregnancy, pregnant, breastfeeding, diaper, daycare',
    },
    relationships: {
      name: 'relationships',
      keyphrases:
        'relationship, dating, divorce, divorced, breakup, marriage, spouse, husband, wife, boyfriend, girlfriend, ex, cheating, infidelity, custody',
    },
    wedding: {
      name: 'wedding',
      keyphrases:
        'bride, bridal, groom, bridesmaid, best man, engaged, engagement ring, marriage proposal, honeymoon, newlywed, getting married',
    },
    fashion: {
      name: 'fashion',
      keyphrases:
        'style, outfit, dress, clothes, clothing, wardrobe, jeans, jacket, shoe, sneaker, handbag, runway, vogue, beauty, makeup, lipstick, skincare, hair, hairstyle, perfume',
    },
    art: {
      name: 'art',
      keyphrases:
        'artist, artwork, painting, painter, sculpture, gallery, museum, exhibition, illustration, theater, theatre, opera, ballet, dance',
    },
    photography: { name: 'photography', keyphrases: 'photographer, camera, lens, aperture, shutter speed, lightroom' },
    entertainment: {
      name: 'entertainment',
      keyphrases:
        'movie, film, cinema, tv, tv show, episode, trailer, netflix, hbo, hollywood, actor, actress, celebrity, oscar, box office, comedy, comedian, sitcom, anime',
    },
    music: {
      name: 'music',
      keyphrases: 'song, album, playlist, singer, band, concert, lyrics, guitar, piano, chord, jazz, rapper, spotify',
    },
    books: {
      name: 'books',
      keyphrases:
        'novel, novelist, author, reading list, book review, book club, paperback, audiobook, memoir, fiction, poetry, kindle, goodreads',
    },
    gaming: {
      name: 'gaming',
      keyphrases: 'video game, board game, gamer, gameplay, playstation, xbox, nintendo, minecraft, rpg, chess',
    },
  },
  formNames: {
    receipt: 'receipt',
    article: 'article',
    video: 'video',
    screenshot: 'screenshot',
    photo: 'photo',
    voiceNote: 'voice note',
    document: 'document',
    place: 'place',
    idea: 'idea',
  },
  ambiguousNames:
    'work, to-do, home, design, events, history, languages, read, to read, read later, later, unread, new, old, good, best, cool, fun, important, interesting, favorite, saved, archive, inbox, other, misc, stuff, watch, done, today, personal, general, link, note',
  inflections: [
    [/$/, 's'],
    [/y$/, 'ies'],
    [/([sxho])$/, '$1es'],
  ],
};
