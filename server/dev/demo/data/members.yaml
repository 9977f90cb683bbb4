# The other files refer to a member by key. The email address is <key>@dorobar.test.
# A member with a loginDescription is a test login.
# A visit is a check-in that was last made daysAgo and repeats every intervalDays.

- key: member
  displayName: Dara A.
  role: member
  loginDescription: A member with a diary, reviews and conversations
  home: Yousef Abad
  language: en
  daysAgo: 210
  sharesCheckIns: true
  visits:
    - { place: Cafe Panjereh, daysAgo: 0, intervalDays: 7 }
    - { place: Alborz Fitness, daysAgo: 1, intervalDays: 9 }
    - { place: Narenj Kitchen, daysAgo: 2, intervalDays: 31 }
    - { place: Yas Flowers, daysAgo: 4, intervalDays: 40 }
    - { place: Barg Books, daysAgo: 1, intervalDays: 8 }
    - { place: Khoroos Breakfast, daysAgo: 3, intervalDays: 6 }
    - { place: Rekab Bike Repair, daysAgo: 18, intervalDays: 25 }
    - { place: Docharkheh Cafe, daysAgo: 35, intervalDays: 12 }
    - { place: Termeh Tea House, daysAgo: 6, intervalDays: 11 }
    - { place: Mahtabi Cafe, daysAgo: 5, intervalDays: 9 }
  savedPlaces: [Sofreh Gilan, Docharkheh Cafe, Firoozeh Pottery, Barg Books, Sadaf Pool]

- key: owner
  displayName: Mina F.
  role: owner
  loginDescription: The owner of Narenj Kitchen
  home: Yousef Abad
  language: en
  daysAgo: 400
  visits:
    - { place: Bagh-e Behjat Greens, daysAgo: 1, intervalDays: 9 }
  savedPlaces: [Golchin Fruit, Firoozeh Pottery]

- key: moderator
  displayName: Mahsa G.
  role: moderator
  loginDescription: A moderator, for the console
  home: Behjat Abad
  language: en
  daysAgo: 420

- key: sara
  displayName: Sara K.
  home: Yousef Abad
  language: en
  daysAgo: 380
  sharesCheckIns: true
  visits:
    - { place: Cafe Panjereh, daysAgo: 0, intervalDays: 2 }
    - { place: Narenj Kitchen, daysAgo: 3, intervalDays: 4 }
    - { place: Docharkheh Cafe, daysAgo: 1, intervalDays: 3 }
    - { place: Sahar Bakery, daysAgo: 2, intervalDays: 6 }
    - { place: Aram Yoga House, daysAgo: 4, intervalDays: 8 }
    - { place: Golchin Fruit, daysAgo: 1, intervalDays: 4 }
    - { place: Barg Books, daysAgo: 3, intervalDays: 9 }
  savedPlaces: [Narenj Kitchen, Orosi Cafe]

- key: arash
  displayName: Arash M.
  home: Yousef Abad
  language: en
  daysAgo: 150
  sharesCheckIns: true
  visits:
    - { place: Alborz Fitness, daysAgo: 0, intervalDays: 2 }
    - { place: Tanoor Pizza, daysAgo: 1, intervalDays: 4 }
    - { place: Narenj Kitchen, daysAgo: 1, intervalDays: 6 }
    - { place: Shabgard Burger, daysAgo: 12, intervalDays: 15 }
  savedPlaces: [Tanoor Pizza, Narenj Kitchen]

- key: niloofar
  displayName: Niloofar R.
  home: Yousef Abad
  language: en
  daysAgo: 290
  sharesCheckIns: true
  visits:
    - { place: Docharkheh Cafe, daysAgo: 0, intervalDays: 2 }
    - { place: Barg Books, daysAgo: 1, intervalDays: 7 }
    - { place: Narenj Kitchen, daysAgo: 2, intervalDays: 5 }
    - { place: Cafe Panjereh, daysAgo: 3, intervalDays: 9 }

- key: babak
  displayName: Babak T.
  home: Jahad
  language: en
  daysAgo: 360
  sharesCheckIns: true
  visits:
    - { place: Tanoor Pizza, daysAgo: 1, intervalDays: 3 }
    - { place: Narenj Kitchen, daysAgo: 1, intervalDays: 3 }
    - { place: Haj Morad Kebab, daysAgo: 3, intervalDays: 9 }

- key: maryam
  displayName: Maryam H.
  home: Yousef Abad
  language: en
  daysAgo: 310
  visits:
    - { place: Sahar Bakery, daysAgo: 0, intervalDays: 3 }
    - { place: Narenj Kitchen, daysAgo: 1, intervalDays: 7 }
    - { place: Golchin Fruit, daysAgo: 6, intervalDays: 8 }
    - { place: Labkhand Dental Clinic, daysAgo: 14, intervalDays: 30 }
  savedPlaces: [Sahar Bakery, Aram Yoga House, Narenj Kitchen]

- key: kian
  displayName: Kian D.
  home: Saeei
  language: en
  daysAgo: 245
  sharesCheckIns: true
  visits:
    - { place: Docharkheh Cafe, daysAgo: 2, intervalDays: 4 }
    - { place: Narenj Kitchen, daysAgo: 2, intervalDays: 7 }
    - { place: Tanoor Pizza, daysAgo: 2, intervalDays: 6 }
    - { place: Mahtabi Cafe, daysAgo: 3, intervalDays: 10 }

- key: leila
  displayName: Leila S.
  home: Sanaei
  language: en
  daysAgo: 180
  sharesCheckIns: true
  visits:
    - { place: Narenj Kitchen, daysAgo: 0, intervalDays: 4 }
    - { place: Sadaf Pool, daysAgo: 3, intervalDays: 7 }
    - { place: Docharkheh Cafe, daysAgo: 1, intervalDays: 8 }
    - { place: Javaneh Salad Bar, daysAgo: 2, intervalDays: 10 }
  savedPlaces: [Narenj Kitchen]

- key: pouya
  displayName: Pouya N.
  home: Yousef Abad
  language: en
  daysAgo: 130
  sharesCheckIns: true
  visits:
    - { place: Docharkheh Cafe, daysAgo: 3, intervalDays: 4 }
    - { place: Tanoor Pizza, daysAgo: 2, intervalDays: 5 }
    - { place: Reyhan Pasta, daysAgo: 4, intervalDays: 20 }

- key: shirin
  displayName: شیرین م.
  home: Jahad
  language: fa
  daysAgo: 200
  visits:
    - { place: Narenj Kitchen, daysAgo: 1, intervalDays: 5 }
    - { place: Nabat Pastry, daysAgo: 2, intervalDays: 7 }
    - { place: Cafe Panjereh, daysAgo: 5, intervalDays: 12 }

- key: reza
  displayName: Reza B.
  home: Behjat Abad
  language: en
  daysAgo: 110
  sharesCheckIns: true
  visits:
    - { place: Sadaf Pool, daysAgo: 1, intervalDays: 5 }
    - { place: Narenj Kitchen, daysAgo: 1, intervalDays: 7 }
  savedPlaces: [Narenj Kitchen]

- key: omid
  displayName: امید ج.
  home: Valiasr
  language: fa
  daysAgo: 95
  sharesCheckIns: true
  visits:
    - { place: Tanoor Pizza, daysAgo: 1, intervalDays: 5 }
    - { place: Narenj Kitchen, daysAgo: 3, intervalDays: 6 }
    - { place: Karoon Falafel, daysAgo: 14, intervalDays: 14 }

- key: yasaman
  displayName: Yasaman P.
  home: Yousef Abad
  language: en
  daysAgo: 70
  sharesCheckIns: true
  visits:
    - { place: Cafe Panjereh, daysAgo: 5, intervalDays: 20 }
    - { place: Kaghaz Cafe, daysAgo: 2, intervalDays: 22 }
  savedPlaces: [Narenj Kitchen, Cafe Panjereh]

- key: farhad
  displayName: Farhad Z.
  home: Saeei
  language: en
  daysAgo: 66
  visits:
    - { place: Narenj Kitchen, daysAgo: 6, intervalDays: 60 }

- key: tara
  displayName: تارا ن.
  home: Yousef Abad
  language: fa
  daysAgo: 62
  sharesCheckIns: true
  visits:
    - { place: Sahar Bakery, daysAgo: 4, intervalDays: 16 }
  savedPlaces: [Gisoo Salon, Narenj Kitchen]

- key: nima
  displayName: Nima V.
  home: Valiasr
  language: en
  daysAgo: 64

- key: hamid
  displayName: Hamid E.
  home: Saeei
  language: en
  daysAgo: 400

- key: parisa
  displayName: Parisa L.
  home: Yousef Abad
  language: en
  daysAgo: 400

- key: saeed
  displayName: Saeed Y.
  home: Jahad
  language: en
  daysAgo: 400

- key: azadeh
  displayName: Azadeh C.
  home: Valiasr
  language: en
  daysAgo: 400

- key: behrouz
  displayName: بهروز ق.
  home: Sanaei
  language: fa
  daysAgo: 400
