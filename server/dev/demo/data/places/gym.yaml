- name: باشگاه البرز
  nameEn: Alborz Fitness
  category: gym
  location: { lat: 35.7326, lng: 51.40838 }
  address: 66 Ebn-e Sina St
  phone: 021 5550 0135
  hours: Sa-Th 06:00-23:00; Fr 09:00-18:00
  owner: saeed
  photos: [gym]
  reviews:
    - author: arash
      rating: 5
      daysAgo: 1.5
      text: Four squat racks, so there is never a wait. The coaches correct your form for free.
      photos: [gym]
    - author: kian
      rating: 4
      daysAgo: 5.5
      text: Clean and well equipped. Avoid six to eight in the evening.
    - author: member
      rating: 5
      daysAgo: 6.8
      text: Friendly coaches and spotless showers. The monthly plan has no hidden fees.
      reply: Great to have you with us, Dara.
    - author: babak
      rating: 4
      daysAgo: 33.4
      text: Good equipment, though the music could be quieter.

- name: خانه یوگا آرام
  nameEn: Aram Yoga House
  category: gym
  location: { lat: 35.7368, lng: 51.4144 }
  address: 14 Saeei 2nd Lane
  phone: 021 5550 0136
  hours: Sa-Th 07:00-12:00,16:00-21:00
  reviews:
    - author: sara
      rating: 5
      daysAgo: 18.3
      text: Small classes in a sunny room that looks over the park.
      photos: [yoga-studio]
    - author: maryam
      rating: 5
      daysAgo: 47.2
      text: Patient with beginners. My back has not hurt since autumn.

- name: باشگاه پولاد
  nameEn: Poolad Gym
  category: gym
  location: { lat: 35.7178, lng: 51.4104 }
  address: خیابان ولیعصر، بالاتر از زرتشت
  phone: 021 5550 0137
  hours: 24/7
  reviews:
    - author: arash
      rating: 3
      daysAgo: 23.6
      text: Open all night, which is handy, but half of the treadmills are broken.
      photos: [gym]
    - author: nima
      rating: 2
      daysAgo: 24.5
      text: Too crowded, so I left and had a burger instead.
      photos: [burger]
      reports:
        photo:
          - reporter: kian
            reason: The photo was not taken at this gym.

- name: پیلاتس تعادل
  nameEn: Taadol Pilates
  category: gym
  location: { lat: 35.7256, lng: 51.4196 }
  address: 19 Fajr St
  phone: 021 5550 0138
  hours: Sa-We 08:00-20:00
  owner: parisa
  photos: [yoga-studio]
