- id: q_word_usage_0129
  difficulty: hard
  skill: mistaken_meaning
  word: prejudice
  stimulus: Prejudice
  stem: In which sentence is this word used incorrectly?
  key: Luckily, a fine reference *prejudiced* her chances and secured her the job.
  distractors:
  - text: His good manners *prejudiced* the examiners in his favour from the start.
    distractorType: wrong_sense
    rationale: People can be prejudiced for someone as well as against them.
  - text: The payment was made without *prejudice* to our right of appeal.
    distractorType: wrong_sense
    rationale: “Without prejudice to” means without harming an existing right.
  - text: She took on far too much work, to the *prejudice* of her health.
    distractorType: wrong_sense
    rationale: “To the prejudice of” means to the detriment of.
  explanation: A person can be prejudiced in someone’s favour, but to prejudice a chance, a claim
    or a right is ==always to harm it==. The reference “improved” her chances. The same idea of harm
    lies behind the two legal phrases.

- id: q_word_usage_0130
  difficulty: hard
  skill: look_alike_words
  word: prescribe
  stimulus: Prescribe
  stem: Which sentence uses the word incorrectly?
  key: The rules *prescribe* betting, so any player who bets is expelled.
  distractors:
  - text: The Act *prescribes* a heavy fine for anyone who pollutes a well.
    distractorType: wrong_sense
    rationale: To prescribe a penalty is to lay it down officially.
  - text: A dictionary, she says, should describe and not *prescribe*.
    distractorType: wrong_sense
    rationale: To prescribe is to tell people what they ought to do.
  - text: Appeals not made in the *prescribed* form will be rejected unread.
    distractorType: wrong_sense
    rationale: The prescribed form is the one that the rules require.
  explanation: 'Players are expelled for betting, so the rules must forbid it, and the verb for that
    is ==proscribe==. “Prescribe” means almost the reverse: to lay down what must be done. Rules may
    prescribe a penalty, but would not punish what they prescribe.'

- id: q_word_usage_0131
  difficulty: medium
  skill: look_alike_words
  word: incident
  stimulus: Incident
  stem: In which sentence is this word used incorrectly?
  key: The *incident* of malaria has halved in the past decade.
  distractors:
  - text: Sailors accept the risks *incident* to a life at sea.
    distractorType: wrong_sense
    rationale: Risks incident to an occupation naturally go with it.
  - text: Fresh snow reflects most of the *incident* light.
    distractorType: wrong_sense
    rationale: In physics, incident light is the light that falls on a surface.
  - text: The rest of the long journey passed entirely without *incident*.
    distractorType: wrong_sense
    rationale: “Without incident” means with nothing unusual happening.
  explanation: The rate at which something occurs is its ==incidence==. An incident is a single event,
    and one event cannot halve over a decade. “Incident” is also a formal adjective, meaning naturally
    attached to something or falling on a surface.

- id: q_word_usage_0132
  difficulty: easy
  skill: verb_senses
  word: cultivate
  stimulus: The retired policeman now *cultivates* two hectares beside the canal.
  stem: In which sentence is “cultivate” used in the same sense as above?
  key: The islanders *cultivate* every patch of level ground they have.
  distractors:
  - text: A crime reporter has to *cultivate* people in the police force.
    distractorType: wrong_sense
    rationale: To cultivate people is to seek their friendship because it may be useful.
  - text: He has *cultivated* an air of boredom that he thinks sophisticated.
    distractorType: wrong_sense
    rationale: To cultivate an air is to develop a manner deliberately.
  - text: The laboratory *cultivates* the bacteria in shallow glass dishes.
    distractorType: wrong_sense
    rationale: Bacteria are cultivated by being grown in a laboratory; no land is tilled.
  explanation: The object is ==two hectares==, an area of land, so the verb has its farming sense
    of preparing soil and raising crops on it. The islanders do the same with their level ground.

- id: q_word_usage_0133
  difficulty: hard
  skill: noun_senses
  word: claim
  stimulus: Though she has never asked for it, nobody has a better *claim* to the captaincy.
  stem: Which sentence uses “claim” with the same meaning as the sentence above?
  key: The eldest daughter has the strongest *claim* to the estate.
  distractors:
  - text: The advertisement’s *claim* that the oil cures baldness is false.
    distractorType: wrong_sense
    rationale: The advertisement’s claim is an assertion that something is true.
  - text: She filed a *claim* with the insurer the day after the flood.
    distractorType: wrong_sense
    rationale: An insurance claim is a formal request for payment that has actually been made.
  - text: A head teacher has many *claims* on her time.
    distractorType: wrong_sense
    rationale: Claims on someone’s time are the demands that compete for attention, not a title to
      a possession or post.
  explanation: She ==has never asked for it==, so the claim cannot be a statement or a request. It
    is a right to something, which a person can have without saying a word. The daughter’s claim to
    the estate is an entitlement of that kind.

- id: q_word_usage_0134
  difficulty: easy
  skill: verb_senses
  word: realise
  stimulus: Only after the auction did he *realise* that the painting was a copy.
  stem: Choose the sentence in which “realise” means what it means above.
  key: She did not *realise* that the microphone was still on.
  distractors:
  - text: At fifty he *realised* his ambition of sailing to Zanzibar.
    distractorType: wrong_sense
    rationale: To realise an ambition is to achieve it.
  - text: The painting *realised* nine lakh rupees at the auction.
    distractorType: wrong_sense
    rationale: A painting realises the sum for which it sells.
  - text: The firm had to *realise* its assets in order to pay creditors.
    distractorType: wrong_sense
    rationale: To realise assets is to turn them into cash.
  explanation: 'The auction suggests a price, but the verb is followed by a fact: ==that the painting
    was a copy==. He became aware of it. The woman at the microphone failed to become aware of a fact
    in the same sense.'

- id: q_word_usage_0135
  difficulty: easy
  skill: sound_alike_words
  word: counsel
  stimulus: Counsel
  stem: In which sentence is this word used incorrectly?
  key: The town *counsel* has voted to widen the station road.
  distractors:
  - text: She listened to everyone but kept her own *counsel*.
    distractorType: wrong_sense
    rationale: To keep one’s own counsel is to keep one’s opinions private.
  - text: The older partners *counselled* patience, but nobody listened.
    distractorType: wrong_sense
    rationale: To counsel a course of action is to recommend it.
  - text: '*Counsel* for the defence asked for a short adjournment.'
    distractorType: wrong_sense
    rationale: Counsel is the lawyer who conducts a case.
  explanation: An elected body that governs a town is a ==council==. “Counsel” means advice or to
    advise, and is also the name for a lawyer in court. A town may take counsel, but it is not run
    by one.

- id: q_word_usage_0136
  difficulty: hard
  skill: verb_senses
  word: reserve
  stimulus: My grandmother *reserves* that tone of voice for railway officials and stray goats.
  stem: Which sentence uses “reserve” with the same meaning as the sentence above?
  key: The coach *reserves* his harshest words for the most gifted players.
  distractors:
  - text: We have *reserved* two berths on the overnight train.
    distractorType: wrong_sense
    rationale: To reserve berths is to book them in advance.
  - text: I shall *reserve* judgement until I have heard the whole concert.
    distractorType: wrong_sense
    rationale: To reserve judgement is to delay giving it.
  - text: The organisers *reserve* the right to alter the programme.
    distractorType: wrong_sense
    rationale: To reserve a right is to state formally that one retains it.
  explanation: She is not booking anything or postponing anything. She ==uses the tone on certain
    hearers and nobody else==. The coach similarly directs his harshest words at one group only, so
    in both sentences the verb means to keep for a special target.

- id: q_word_usage_0137
  difficulty: easy
  skill: sound_alike_words
  word: ring
  stimulus: Ring
  stem: In which sentence is this word used incorrectly?
  key: The police could not *ring* a confession out of him, however hard they pressed.
  distractors:
  - text: His excuse about the late train does not *ring* true.
    distractorType: wrong_sense
    rationale: Something that rings true sounds believable.
  - text: Customs officers have broken up a *ring* of ivory smugglers.
    distractorType: wrong_sense
    rationale: A ring is a group engaged in an illegal business.
  - text: Low hills, thickly covered with pine and cedar, *ring* the lake on every side.
    distractorType: wrong_sense
    rationale: To ring a place is to surround it.
  explanation: To force something out of a person, as water is twisted out of a cloth, is to ==wring
    it out==. “Ring” has to do with sounds and circles, and neither idea fits a confession obtained
    by pressure.

- id: q_word_usage_0138
  difficulty: medium
  skill: verb_senses
  word: return
  stimulus: The neighbours helped with our harvest, and we hope to *return* the kindness.
  stem: In which sentence is “return” used in the same sense as above?
  key: She admired him greatly, but he never *returned* the feeling.
  distractors:
  - text: The jury *returned* a verdict of not guilty within an hour.
    distractorType: wrong_sense
    rationale: A jury returns a verdict by announcing it formally.
  - text: The town has *returned* the same member at five successive elections.
    distractorType: wrong_sense
    rationale: A town returns a member by electing that person.
  - text: The orchard did not *return* a profit until its seventh year.
    distractorType: wrong_sense
    rationale: An orchard returns a profit by yielding it.
  explanation: The kindness cannot be handed back like a borrowed tool. To return it is to ==do or
    feel the same towards the other person==. The man who was admired failed to reciprocate in this
    sense.

- id: q_word_usage_0139
  difficulty: medium
  skill: mistaken_meaning
  word: incur
  stimulus: Incur
  stem: In which sentence is this word used incorrectly?
  key: To her delight, the essay *incurred* a handsome prize.
  distractors:
  - text: He *incurred* the editor’s lasting displeasure by being right.
    distractorType: wrong_sense
    rationale: To incur displeasure is to bring it on oneself.
  - text: The rescuers knew what risks they were *incurring*.
    distractorType: wrong_sense
    rationale: To incur a risk is to expose oneself to it.
  - text: Any luggage left overnight will *incur* a small charge.
    distractorType: wrong_sense
    rationale: A thing incurs a charge when it makes its owner liable to pay.
  explanation: One incurs ==only unwelcome things==, such as costs, risks, penalties or anger, by
    bringing them on oneself. A prize that delights its winner is “earned” or “won”. The verb can
    go with feelings as well as money, provided that they are hostile.

- id: q_word_usage_0140
  difficulty: medium
  skill: verb_senses
  word: observe
  stimulus: The boatmen still *observe* the old spring festival, though few outsiders come to watch.
  stem: Choose the sentence in which “observe” means what it means above.
  key: The regiment *observes* the anniversary of the battle with a parade.
  distractors:
  - text: All visitors to the dig must *observe* the safety rules.
    distractorType: wrong_sense
    rationale: To observe rules is to obey them, not to celebrate an occasion.
  - text: The trainees *observed* the operation from behind a glass screen.
    distractorType: wrong_sense
    rationale: The trainees observe by watching.
  - text: “The river is unusually low this year,” the boatman *observed*.
    distractorType: wrong_sense
    rationale: The boatman observes in the sense of making a remark.
  explanation: The outsiders would be the watchers; the boatmen are taking part. To observe ==a festival==
    is to mark it with the customary ceremonies, as the regiment marks its anniversary. Obeying a
    rule is a neighbouring sense, but involves no special day.

- id: q_word_usage_0141
  difficulty: hard
  skill: noun_senses
  word: economy
  stimulus: Cutting the report to nine pages to save on printing was a foolish *economy*.
  stem: In which sentence is “economy” used in the same sense as above?
  key: Giving up the car was the first *economy* that the family made.
  distractors:
  - text: She tells the story with great *economy*, in only nine pages.
    distractorType: wrong_sense
    rationale: Telling a story with economy is a skill in using few words, not a saving of money.
  - text: The island’s *economy* depends almost entirely on fishing.
    distractorType: wrong_sense
    rationale: An island’s economy is its whole system of production and trade.
  - text: We flew *economy* and spent the difference on the hotel.
    distractorType: wrong_sense
    rationale: To fly economy is to travel in the cheapest class.
  explanation: The report is now short, but the sentence is not praising its style. Cutting it was
    ==a particular step taken to save money==, and that is an economy. Giving up the car is another
    such step.

- id: q_word_usage_0142
  difficulty: medium
  skill: look_alike_words
  word: confer
  stimulus: Confer
  stem: Which sentence uses the word incorrectly?
  key: All helmets must *confer* to the new safety standard.
  distractors:
  - text: The umpires *conferred* briefly before giving the batter out.
    distractorType: wrong_sense
    rationale: To confer is to consult together.
  - text: One attack of the disease usually *confers* immunity for life.
    distractorType: wrong_sense
    rationale: To confer immunity is to give it.
  - text: Paying rent does not *confer* any right of ownership.
    distractorType: wrong_sense
    rationale: To confer a right is to grant it.
  explanation: 'To meet a rule or standard is to ==conform to it==. “Confer” has two meanings: to
    grant something such as a right, title or advantage, and to consult with others before deciding.'

- id: q_word_usage_0143
  difficulty: hard
  skill: look_alike_words
  word: impute
  stimulus: Impute
  stem: In which sentence is this word used incorrectly?
  key: Nobody *imputes* her honesty; it is her judgement that we doubt.
  distractors:
  - text: It is unfair to *impute* selfish motives to the volunteers.
    distractorType: wrong_sense
    rationale: To impute a motive to someone is to say that they have it.
  - text: Economists *impute* a rent to houses that are occupied by their owners.
    distractorType: wrong_sense
    rationale: To impute a value is to estimate it where no payment is made.
  - text: The agent’s knowledge of the defect is *imputed* to his employer.
    distractorType: wrong_sense
    rationale: In law, one person’s knowledge may be treated as another’s.
  explanation: To call a quality into question is to ==impugn it==. To “impute” is to attribute something,
    usually a fault or motive, to someone, or in economics to assign an estimated value. It never
    means to doubt.

- id: q_word_usage_0144
  difficulty: hard
  skill: verb_senses
  word: check
  stimulus: A sharp look from the cashier *checked* his laughter.
  stem: In which sentence is “check” used in the same sense as above?
  key: The new embankment has *checked* the erosion of the fields.
  distractors:
  - text: The cashier *checked* the signature against the specimen card.
    distractorType: wrong_sense
    rationale: To check a signature is to verify it.
  - text: Passengers may *check* two bags through to their final destination.
    distractorType: wrong_sense
    rationale: To check bags is to hand them over for carriage.
  - text: Her account of the evening *checks* with that of the driver.
    distractorType: wrong_sense
    rationale: One account checks with another when the two agree.
  explanation: Cashiers verify things and a look can be an inspection, but laughter is not examined
    for errors. The look ==stopped it from continuing==. The embankment checks erosion in the same
    sense of halting or restraining it.

- id: q_word_usage_0145
  difficulty: easy
  skill: adjective_senses
  word: flat
  stimulus: He refused to play on until the *flat* string had been tuned.
  stem: Which sentence uses “flat” with the same meaning as the sentence above?
  key: The singer was slightly *flat* on the highest notes.
  distractors:
  - text: The land is *flat* for fifty kilometres around the town.
    distractorType: wrong_sense
    rationale: Flat land is level.
  - text: The courier charges a *flat* rate, whatever the parcel weighs.
    distractorType: wrong_sense
    rationale: A flat rate is the same in every case.
  - text: Our request for an interview met with a *flat* refusal.
    distractorType: wrong_sense
    rationale: A flat refusal is complete and definite.
  explanation: A string that ==needs to be tuned== is giving the wrong note. In music, “flat” means
    below the correct pitch, and that is the singer’s fault too. The refusal has nothing to do with
    the word here.

- id: q_word_usage_0146
  difficulty: hard
  skill: look_alike_words
  word: invest
  stimulus: Invest
  stem: Which sentence uses the word incorrectly?
  key: The disgraced officer was *invested* of his rank and medals.
  distractors:
  - text: The army *invested* the town in May and starved it out by August.
    distractorType: wrong_sense
    rationale: To invest a town is to lay siege to it.
  - text: Moonlight *invested* the ruins with an air of mystery.
    distractorType: wrong_sense
    rationale: To invest something with a quality is to give it that quality.
  - text: She was *invested* as chancellor at a ceremony in the great hall.
    distractorType: wrong_sense
    rationale: To be invested is to be formally installed in an office.
  explanation: 'To strip someone of rank is to ==divest them of it==. “Invest” goes the other way:
    people are invested with an office, and things with a quality. In military history it also means
    to surround a place.'

- id: q_word_usage_0147
  difficulty: hard
  skill: noun_senses
  word: virtue
  stimulus: The scheme may be dishonest, but it has the *virtue* of being cheap.
  stem: In which sentence is “virtue” used in the same sense as above?
  key: The great *virtue* of this engine is its simplicity.
  distractors:
  - text: He was a man of *virtue* who never took a bribe.
    distractorType: wrong_sense
    rationale: A man of virtue is morally good.
  - text: She sits on the board by *virtue* of her late father’s shares.
    distractorType: wrong_sense
    rationale: “By virtue of” is a fixed phrase meaning “because of”.
  - text: Villagers say that the herb loses its *virtue* once it is dried.
    distractorType: wrong_sense
    rationale: A herb’s virtue is its healing power, not one good point to be set against drawbacks.
  explanation: A dishonest scheme has no moral goodness, and “virtue of” here does not mean “because
    of”. Cheapness is simply ==a point in its favour==. The engine’s simplicity is a virtue in the
    same sense of an advantage.

- id: q_word_usage_0148
  difficulty: medium
  skill: verb_senses
  word: register
  stimulus: To the driver’s dismay, the fuel gauge *registered* almost nothing.
  stem: Which sentence uses “register” with the same meaning as the sentence above?
  key: The thermometer in the threshing yard *registered* forty-four degrees.
  distractors:
  - text: Every birth must be *registered* at the municipal office.
    distractorType: wrong_sense
    rationale: To register a birth is to enter it in an official record.
  - text: She told me her name, but it simply did not *register*.
    distractorType: wrong_sense
    rationale: A name that does not register fails to make an impression on the mind.
  - text: His face *registered* dismay as the verdict was read out.
    distractorType: wrong_sense
    rationale: A face registers an emotion by expressing it, not by giving a measurement.
  explanation: The driver feels dismay, but the subject of the verb is ==the fuel gauge==. An instrument
    registers a quantity when it shows a reading, as the thermometer does. A face also shows something,
    but it measures nothing.

- id: q_word_usage_0149
  difficulty: easy
  skill: verb_senses
  word: contract
  stimulus: The builder *contracted* a lung infection after years of breathing dust.
  stem: Choose the sentence in which “contract” means what it means above.
  key: Three of the diggers *contracted* typhoid at the camp.
  distractors:
  - text: Steel rails *contract* slightly on cold winter nights.
    distractorType: wrong_sense
    rationale: Rails contract by becoming shorter.
  - text: The builder has *contracted* to finish the bridge by March.
    distractorType: wrong_sense
    rationale: To contract to do a job is to make a legal agreement.
  - text: He *contracted* heavy debts while setting up his studio.
    distractorType: wrong_sense
    rationale: To contract debts is to take on a financial obligation, not to fall ill.
  explanation: Builders sign contracts, but this one has ==a lung infection==. To contract an illness
    is to catch or develop it, which is what happened to the diggers who fell ill with typhoid.

- id: q_word_usage_0150
  difficulty: easy
  skill: look_alike_words
  word: moral
  stimulus: Moral
  stem: Which sentence uses the word incorrectly?
  key: Staff *moral* has been low ever since the bonus was cancelled.
  distractors:
  - text: Holding the champions to a draw was a *moral* victory.
    distractorType: wrong_sense
    rationale: A moral victory is a result that feels like a win without being one.
  - text: The *moral* of the whole affair is that one should keep receipts.
    distractorType: wrong_sense
    rationale: The moral is the lesson to be drawn.
  - text: Her sister came to the interview to give *moral* support.
    distractorType: wrong_sense
    rationale: Moral support is encouragement.
  explanation: The confidence and spirit of a group is its ==morale==, stressed on the second syllable.
    “Moral” concerns right and wrong or the lesson of a story, and in a few phrases means psychological
    as opposed to practical.

- id: q_word_usage_0151
  difficulty: easy
  skill: adjective_senses
  word: remote
  stimulus: There is only a *remote* possibility that the village will be flooded.
  stem: Which sentence uses “remote” with the same meaning as the sentence above?
  key: The chance of the comet hitting anything is extremely *remote*.
  distractors:
  - text: The vaccine has yet to reach the more *remote* villages.
    distractorType: wrong_sense
    rationale: Remote villages are far from towns and hard to reach.
  - text: The new judge seemed cold and *remote* to her staff.
    distractorType: wrong_sense
    rationale: A remote person is aloof.
  - text: These tools were made in the *remote* past, before farming began.
    distractorType: wrong_sense
    rationale: The remote past is distant in time.
  explanation: The word describes ==a possibility==, not the village. A remote possibility is a very
    slight one, and so is the remote chance of a collision with the comet. Neither has to do with
    distance on a map.

- id: q_word_usage_0152
  difficulty: easy
  skill: sound_alike_words
  word: bare
  stimulus: Bare
  stem: Which sentence uses the word incorrectly?
  key: The contractor must *bare* the full cost of the repairs.
  distractors:
  - text: The motion was carried by a *bare* majority of the members.
    distractorType: wrong_sense
    rationale: A bare majority is only just a majority.
  - text: The watchman’s dog *bared* its teeth at us.
    distractorType: wrong_sense
    rationale: An animal bares its teeth by uncovering them.
  - text: The audit laid *bare* years of careless spending.
    distractorType: wrong_sense
    rationale: To lay something bare is to expose it.
  explanation: To carry a load or a cost is to ==bear it==. The verb “bare” means to uncover, and
    the adjective means uncovered or only just sufficient. The contractor is being asked to pay the
    cost, not to reveal it.

- id: q_word_usage_0153
  difficulty: medium
  skill: noun_senses
  word: reference
  stimulus: With a number of glowing *references* in his file, the driver soon found work.
  stem: In which sentence is “reference” used in the same sense as above?
  key: Her former employer gave her an excellent *reference*.
  distractors:
  - text: His speech contained no *reference* to the missing funds.
    distractorType: wrong_sense
    rationale: A reference in a speech is a mention.
  - text: Keep the wiring diagram in the garage for future *reference*.
    distractorType: wrong_sense
    rationale: To keep something for reference is to keep it for consulting.
  - text: Please quote the *reference* printed at the top of our letter.
    distractorType: wrong_sense
    rationale: The reference on a letter is an identifying code.
  explanation: These references are glowing and help a man to ==find work==. They are statements about
    his character and ability from people who know him, like the one that the former employer supplied.

- id: q_word_usage_0154
  difficulty: easy
  skill: noun_senses
  word: stock
  stimulus: The cook’s *stock* of rice will not last the week.
  stem: Which sentence uses “stock” with the same meaning as the sentence above?
  key: The chemist keeps a small *stock* of antivenom for emergencies.
  distractors:
  - text: Simmer the bones for three hours to make a rich *stock*.
    distractorType: wrong_sense
    rationale: Stock made from bones is a liquid for soups and sauces.
  - text: The coach’s *stock* rose sharply after the unexpected victory.
    distractorType: wrong_sense
    rationale: A person’s stock rises when their reputation improves.
  - text: Both sides of her family come from hardy farming *stock*.
    distractorType: wrong_sense
    rationale: Farming stock is a line of ancestors.
  explanation: A cook may make stock, but this is a stock ==of rice==, and it is running out. The
    word means a supply kept for future use, like the chemist’s antivenom.
