- name: پیرایش قیچی
  nameEn: Gheychi Barber
  category: salon
  location: { lat: 35.7303, lng: 51.4074 }
  address: 12 Biston St
  phone: 021 5550 0143
  hours: Sa-Th 10:00-21:00
  reviews:
    - author: kian
      rating: 5
      daysAgo: 2.2
      text: A careful cut, a hot towel and a glass of tea. Always on time.
      photos: [barber-front]
    - author: babak
      rating: 5
      daysAgo: 20.5
      text: He has cut my hair for years and never needs instructions.
    - author: member
      rating: 4
      daysAgo: 38.1
      text: A good cut at a fair price. Book ahead for Thursdays.

- name: سالن زیبایی گیسو
  nameEn: Gisoo Salon
  category: salon
  location: { lat: 35.7337, lng: 51.4029 }
  address: 101 Jahan Ara St
  phone: 021 5550 0144
  hours: Sa-Th 09:00-19:00
  owner: azadeh
  photos: [salon]
  reviews:
    - author: niloofar
      rating: 5
      daysAgo: 3.5
      text: The first stylist in town who knew what to do with curly hair.
      photos: [cosmetics]
    - author: sara
      rating: 4
      daysAgo: 35.3
      text: Lovely color, although I started twenty minutes late.
      photos: [salon]
      reply: Sorry about the wait. We now leave more time between bookings.

- name: استودیو ناخن مرجان
  nameEn: Marjan Nail Studio
  category: salon
  location: { lat: 35.7322, lng: 51.4181 }
  address: 8 Bokharest St
  phone: 021 5550 0145
  hours: Sa-Th 10:00-20:00
  reviews:
    - author: leila
      rating: 5
      daysAgo: 22.2
      text: Sterile tools opened in front of you, and very neat work.
      photos: [cosmetics]

- name: آرایشگاه آینه
  nameEn: Ayeneh Hair Studio
  category: salon
  location: { lat: 35.7191, lng: 51.4217 }
  address: خیابان سنائی، پلاک ۲۸
  phone: 021 5550 0146
  hours: Sa-Th 10:00-20:30
  owner: parisa
  photos: [salon]

- name: پیرایش سبیل
  nameEn: Sibil Barber
  category: salon
  location: { lat: 35.7062, lng: 51.4101 }
  address: خیابان برادران مظفر، پلاک ۷۳
