- id: q_word_usage_0021
  difficulty: medium
  skill: look_alike_words
  word: commute
  stimulus: Commute
  stem: In which sentence is this word used incorrectly?
  key: She sits alone in the forest to *commute* with nature.
  distractors:
  - text: The prisoner’s sentence was *commuted* to five years on account of his age.
    distractorType: wrong_sense
    rationale: To commute a sentence is to replace it with a lighter one.
  - text: On retiring, he *commuted* a third of his pension for a lump sum.
    distractorType: wrong_sense
    rationale: To commute a pension is to exchange future payments for a single one.
  - text: She took a flat near the hospital to shorten her daily *commute*.
    distractorType: wrong_sense
    rationale: As a noun, a commute is the regular journey to work.
  explanation: 'To feel in close, wordless contact with nature is to ==commune with it==. “Commute”
    has the root idea of exchange: a sentence or a pension can be changed into another form, and the
    word also describes regular travel to work.'

- id: q_word_usage_0022
  difficulty: hard
  skill: look_alike_words
  word: implicit
  stimulus: Implicit
  stem: Which sentence uses the word incorrectly?
  key: Two auditors were jailed for being *implicit* in the fraud.
  distractors:
  - text: The crew had *implicit* faith in their captain and said so openly.
    distractorType: wrong_sense
    rationale: Implicit faith is complete and unquestioning, whether or not it is spoken.
  - text: A threat of dismissal was *implicit* in the manager’s polite letter.
    distractorType: wrong_sense
    rationale: A threat is implicit in a letter when it is conveyed without being stated.
  - text: The old general spelt out his orders and expected *implicit* obedience.
    distractorType: wrong_sense
    rationale: Implicit obedience is obedience without question.
  explanation: People who knowingly take part in wrongdoing are ==complicit in it==. “Implicit in”
    is used of ideas that are contained in something without being stated. The word also has a less
    familiar sense, “unquestioning”, which suits trust and obedience.

- id: q_word_usage_0023
  difficulty: easy
  skill: phrasal_verbs
  word: make out
  stimulus: The signature on the cheque was too faint for anyone to *make out*.
  stem: Choose the sentence in which “make out” means what it means above.
  key: We could just *make out* the lighthouse through the haze.
  distractors:
  - text: Please *make out* the cheque to the caterer’s firm.
    distractorType: wrong_sense
    rationale: To make out a cheque is to fill it in.
  - text: He *makes out* that he is poorer than he really is.
    distractorType: wrong_sense
    rationale: To make out that something is so is to claim or pretend it.
  - text: How did you *make out* in your first week at the garage?
    distractorType: wrong_sense
    rationale: Asking how someone made out is asking how they fared.
  explanation: Nobody is writing this cheque; it has already been signed. The trouble is that the
    signature is ==too faint==, so “make out” means to manage to see or read something. The lighthouse
    in the haze is made out with similar difficulty.

- id: q_word_usage_0024
  difficulty: easy
  skill: mistaken_meaning
  word: deny
  stimulus: Deny
  stem: Which sentence uses the word incorrectly?
  key: The witness *denied* to sign the statement until her lawyer arrived.
  distractors:
  - text: They *denied* themselves every luxury to pay for her training.
    distractorType: wrong_sense
    rationale: To deny oneself something is to go without it.
  - text: Only a brilliant catch *denied* him a century on his debut.
    distractorType: wrong_sense
    rationale: To deny someone a prize is to prevent them from having it.
  - text: There is no *denying* that the new bridge has helped trade.
    distractorType: wrong_sense
    rationale: “There is no denying” means that something is plainly true.
  explanation: To say that you will not do something is ==to refuse to do it==. “Deny” means to say
    that something is untrue, or to withhold something from someone, and it cannot be followed by
    “to sign”.

- id: q_word_usage_0025
  difficulty: hard
  skill: noun_senses
  word: appreciation
  stimulus: Whatever the critics may write, it is the prospect of *appreciation* that draws speculators
    to a sculptor’s work.
  stem: Which sentence uses “appreciation” with the same meaning as the sentence above?
  key: The steady *appreciation* of the land has made the family rich.
  distractors:
  - text: The plan shows no *appreciation* of the difficulties that growers face.
    distractorType: wrong_sense
    rationale: An appreciation of difficulties is an understanding of them.
  - text: The staff were given a bonus in *appreciation* of their efforts.
    distractorType: wrong_sense
    rationale: A bonus given in appreciation is a mark of gratitude.
  - text: Her *appreciation* of the late sculptor appears in today’s paper.
    distractorType: wrong_sense
    rationale: An appreciation in a newspaper is a written tribute, the sort of thing that these buyers
      disregard.
  explanation: Critics and sculpture suggest praise or understanding, but the people attracted are
    ==speculators==, who buy in order to sell at a profit. What they hope for is a rise in the work’s
    value. The land that made a family rich rose in value in the same way.

- id: q_word_usage_0026
  difficulty: medium
  skill: verb_senses
  word: command
  stimulus: The admiral’s bungalow, now up for auction, *commands* the whole sweep of the bay.
  stem: Choose the sentence in which “command” means what it means above.
  key: The ruined fort *commands* a view of the entire valley.
  distractors:
  - text: Old rosewood furniture *commands* a high price at auction.
    distractorType: wrong_sense
    rationale: To command a price is to be able to fetch it.
  - text: She was the first woman to *command* a survey ship.
    distractorType: wrong_sense
    rationale: To command a ship is to be the officer in charge.
  - text: The magistrate *commanded* the crowd to disperse at once.
    distractorType: wrong_sense
    rationale: The magistrate commands in the sense of giving an order.
  explanation: The subject is a bungalow, so no orders are being given, and its object is a bay, not
    a price. The house ==stands high enough to overlook== the water. The fort commands its view of
    the valley in the same way.

- id: q_word_usage_0027
  difficulty: hard
  skill: verb_senses
  word: discount
  stimulus: Buyers had *discounted* a poor harvest months earlier, and its arrival surprised none
    of them.
  stem: In which sentence is “discount” used in the same sense as above?
  key: The market had already *discounted* the bad news, so prices barely moved.
  distractors:
  - text: The police have not *discounted* the possibility of arson.
    distractorType: wrong_sense
    rationale: To discount a possibility is to dismiss it, which would have left the buyers unprepared.
  - text: The bank *discounted* the exporter’s bill, paying him three months early.
    distractorType: wrong_sense
    rationale: To discount a bill is to buy it for less than its face value before it falls due.
  - text: Last season’s saris are heavily *discounted* during the monsoon.
    distractorType: wrong_sense
    rationale: Discounted saris are offered at a reduced price.
  explanation: If the buyers had dismissed the idea of a poor harvest, it would have caught them out.
    Since it ==surprised none of them==, they had allowed for it in advance. The market that barely
    moved had likewise already taken the news into account.

- id: q_word_usage_0028
  difficulty: hard
  skill: look_alike_words
  word: vest
  stimulus: Vest
  stem: Which sentence uses the word incorrectly?
  key: The cousins fought to *vest* control away from the founder.
  distractors:
  - text: On the owner’s death, the property *vests* in her surviving children.
    distractorType: wrong_sense
    rationale: Property vests in a person when it becomes legally theirs.
  - text: Her share options will not *vest* until she has served three full years.
    distractorType: wrong_sense
    rationale: Options vest when the holder gains the right to use them.
  - text: The charter *vests* the harbour board with power to collect tolls from ships.
    distractorType: wrong_sense
    rationale: To vest a body with a power is to give it that power formally.
  explanation: To vest a power is to place it legally in someone’s hands; it is never to seize it
    from them. Taking control after a struggle is ==wresting it away==. “Vest” may also stand without
    an object, when a right becomes someone’s own.

- id: q_word_usage_0029
  difficulty: easy
  skill: phrasal_verbs
  word: take in
  stimulus: After her illness, the old pensioner had all her blouses *taken in*.
  stem: Choose the sentence in which “take in” means what it means above.
  key: The tailor had to *take in* the trousers at the waist.
  distractors:
  - text: Several pensioners were *taken in* by the caller’s story.
    distractorType: wrong_sense
    rationale: People who are taken in by a story are deceived.
  - text: The lecture was too rapid for me to *take in* everything.
    distractorType: wrong_sense
    rationale: To take in a lecture is to understand and absorb it.
  - text: Families on higher ground *took in* those made homeless by the flood.
    distractorType: wrong_sense
    rationale: To take in the homeless is to give them shelter.
  explanation: It is the blouses that are taken in, not the pensioner. After an illness she would
    be thinner, so the clothes were ==altered to fit more tightly==. The tailor does the same to the
    trousers.

- id: q_word_usage_0030
  difficulty: easy
  skill: noun_senses
  word: capacity
  stimulus: The mill’s largest storage bin has a *capacity* of forty tonnes.
  stem: In which sentence is “capacity” used in the same sense as above?
  key: The new tank has a *capacity* of nine thousand litres.
  distractors:
  - text: She attended the hearing in her *capacity* as the child’s guardian.
    distractorType: wrong_sense
    rationale: Her capacity as guardian is her official role.
  - text: His *capacity* for hard work astonished the other apprentices.
    distractorType: wrong_sense
    rationale: A capacity for work is a personal ability.
  - text: The mill is running at barely half its *capacity* this season.
    distractorType: wrong_sense
    rationale: A mill’s running capacity is how much it can produce, not how much it can contain.
  explanation: A bin produces nothing; it only stores. Its capacity is ==the most that it can hold==,
    as the tank’s is. The sentence about a mill running at half capacity shares the setting but concerns
    a rate of production.

- id: q_word_usage_0031
  difficulty: medium
  skill: look_alike_words
  word: prosecute
  stimulus: Prosecute
  stem: In which sentence is this word used incorrectly?
  key: At school he was *prosecuted* by older boys, who hid his books daily.
  distractors:
  - text: The king lacked the money to *prosecute* the war any further.
    distractorType: wrong_sense
    rationale: To prosecute a war is to go on waging it.
  - text: She *prosecuted* her researches for twenty years without any grant.
    distractorType: wrong_sense
    rationale: To prosecute research is to pursue it persistently.
  - text: An experienced barrister from Solan has been chosen to *prosecute*.
    distractorType: wrong_sense
    rationale: Without an object, “prosecute” means to present the case against the accused.
  explanation: Repeated cruel treatment is ==persecution==; schoolboys do not bring court cases. Besides
    its legal meaning, “prosecute” has a formal sense, to carry something on to its end, which is
    correct with a war or with research.

- id: q_word_usage_0032
  difficulty: easy
  skill: sound_alike_words
  word: forward
  stimulus: Forward
  stem: Which sentence uses the word incorrectly?
  key: A retired judge has written the *forward* to her book of memoirs.
  distractors:
  - text: It was rather *forward* of him to ask the bride her salary.
    distractorType: wrong_sense
    rationale: A forward person is bolder or more familiar than is polite.
  - text: The mill has signed a *forward* contract for next year’s cotton.
    distractorType: wrong_sense
    rationale: A forward contract fixes a price now for delivery later.
  - text: She saw the transfer as a chance to *forward* her career.
    distractorType: wrong_sense
    rationale: To forward a career is to help it advance.
  explanation: The short introduction to a book is a ==foreword==, literally a word that comes before.
    “Forward” concerns direction or the future, and can also describe someone who is too bold.

- id: q_word_usage_0033
  difficulty: hard
  skill: adjective_senses
  word: nominal
  stimulus: In “a rise in wages”, the function of “rise” is *nominal*; in “wages rise”, it is verbal.
  stem: In which sentence is “nominal” used in the same sense as above?
  key: Legal drafting prefers *nominal* forms such as “payment” to simple verbs.
  distractors:
  - text: The founder remains the *nominal* head, but his niece runs everything.
    distractorType: wrong_sense
    rationale: A nominal head of a firm is its leader in name only.
  - text: The clinic charges a *nominal* fee of five rupees.
    distractorType: wrong_sense
    rationale: A nominal fee is a very small one.
  - text: '*Nominal* wages have risen, but prices have risen faster.'
    distractorType: wrong_sense
    rationale: Nominal wages are measured in money without allowing for inflation.
  explanation: Rising wages point towards the economic sense, but the sentence is analysing how a
    word is used, and ==contrasts “nominal” with “verbal”==. The word means “of the nature of a noun”,
    as it does when “payment” is called a nominal form.

- id: q_word_usage_0034
  difficulty: easy
  skill: set_phrases
  word: bait
  stimulus: Bait
  stem: Which sentence uses the word incorrectly?
  key: The candidates waited with *baited* breath for the list to go up.
  distractors:
  - text: The older boys used to *bait* him about his squeaky voice.
    distractorType: wrong_sense
    rationale: To bait someone is to taunt them deliberately.
  - text: The interviewer was provocative, but she refused to rise to the *bait*.
    distractorType: wrong_sense
    rationale: To rise to the bait is to react just as a provoker hopes.
  - text: The storekeeper *baited* the traps with pieces of dried coconut.
    distractorType: wrong_sense
    rationale: To bait a trap is to put food in it as a lure.
  explanation: The phrase is ==“with bated breath”==, where “bated” is a shortened form of “abated”
    and means held back. “Bait” has to do with luring or tormenting, and neither can be done to one’s
    breath.

- id: q_word_usage_0035
  difficulty: hard
  skill: look_alike_words
  word: resolve
  stimulus: Resolve
  stem: In which sentence is this word used incorrectly?
  key: The inquiry *resolved* the signalman of all responsibility for the collision.
  distractors:
  - text: As we drew nearer, the grey blur *resolved* into a line of camels.
    distractorType: wrong_sense
    rationale: A blur resolves into something when its details become distinct.
  - text: The swelling usually *resolves* within a week without any treatment.
    distractorType: wrong_sense
    rationale: A symptom resolves when it disappears.
  - text: It was this last insult that *resolved* her to leave the firm.
    distractorType: wrong_sense
    rationale: In formal English, an event can resolve someone, or make them decide, to act.
  explanation: To declare someone free of blame is to ==absolve them of it==. “Resolve” can mean to
    decide, to separate into parts or to become distinct, and doctors use it of symptoms that clear
    up, but it does not clear people.

- id: q_word_usage_0036
  difficulty: medium
  skill: adjective_senses
  word: gross
  stimulus: On his large salary he dined nightly, growing too *gross* to climb his own stairs.
  stem: In which sentence is “gross” used in the same sense as above?
  key: Years of feasting had left the old king *gross* and breathless.
  distractors:
  - text: His *gross* salary is a good deal more than he takes home.
    distractorType: wrong_sense
    rationale: A gross salary is the total before deductions.
  - text: Leaving the signal cabin unmanned was an act of *gross* negligence.
    distractorType: wrong_sense
    rationale: Gross negligence is extreme and inexcusable carelessness.
  - text: The guests were offended by his *gross* jokes at dinner.
    distractorType: wrong_sense
    rationale: Gross jokes are coarse; the word describes their taste, not anyone’s size.
  explanation: His salary explains the dinners, and the dinners explain why he can no longer ==climb
    his own stairs==. “Gross” here means unpleasantly fat, which is also what years of feasting made
    the king.

- id: q_word_usage_0037
  difficulty: hard
  skill: adjective_senses
  word: positive
  stimulus: The reviews were dreadful, yet the producer remains *positive* the play will run for months.
  stem: Which sentence uses “positive” with the same meaning as the sentence above?
  key: The cashier is *positive* that she locked the safe.
  distractors:
  - text: The response to the new timetable has been largely *positive*.
    distractorType: wrong_sense
    rationale: A positive response is an approving one.
  - text: The state of the changing rooms is a *positive* disgrace.
    distractorType: wrong_sense
    rationale: In “a positive disgrace” the word adds emphasis, like “downright”.
  - text: The police have suspicions but no *positive* proof of fraud.
    distractorType: wrong_sense
    rationale: Positive proof is conclusive evidence; it describes the proof, not a person’s confidence.
  explanation: After “dreadful reviews” it is tempting to read “positive” as favourable. But it is
    followed by a statement, ==the play will run for months==, and tells us that the producer feels
    sure of this. The cashier is equally sure about the safe.

- id: q_word_usage_0038
  difficulty: easy
  skill: verb_senses
  word: relieve
  stimulus: The sentry took a tablet to *relieve* his toothache.
  stem: Choose the sentence in which “relieve” means what it means above.
  key: A hot compress will usually *relieve* the pain within minutes.
  distractors:
  - text: The night sentry is *relieved* at six every morning.
    distractorType: wrong_sense
    rationale: A sentry is relieved when someone else takes over the duty.
  - text: A pickpocket *relieved* him of his wallet on the platform.
    distractorType: wrong_sense
    rationale: To relieve someone of a wallet is a humorous way of saying that it was stolen.
  - text: Only a few palms *relieve* the monotony of the plain.
    distractorType: wrong_sense
    rationale: The palms relieve monotony by adding variety, not by easing physical suffering.
  explanation: Sentries are relieved when their shift ends, but the object here is ==his toothache==.
    The tablet makes the pain less severe, which is just what the hot compress does. No one is being
    replaced on duty.

- id: q_word_usage_0039
  difficulty: medium
  skill: look_alike_words
  word: tender
  stimulus: Tender
  stem: In which sentence is this word used incorrectly?
  key: The blow from the falling branch *tendered* the woodcutter unconscious.
  distractors:
  - text: Five firms have *tendered* for the contract to dredge the harbour.
    distractorType: wrong_sense
    rationale: To tender for work is to make a formal bid for it.
  - text: Passengers are requested to *tender* the exact fare to the conductor.
    distractorType: wrong_sense
    rationale: To tender money is to offer it in payment.
  - text: A *tender* ferried us ashore from the ship anchored in the bay.
    distractorType: wrong_sense
    rationale: A tender is a small boat that serves a larger vessel.
  explanation: To cause someone to be in a certain state is to ==render them== so. As a verb, “tender”
    means to offer formally, whether the thing offered is an apology, a payment or a price for a job.

- id: q_word_usage_0040
  difficulty: easy
  skill: noun_senses
  word: balance
  stimulus: The goldsmith delivered six bangles today and promised the *balance* by Friday.
  stem: Which sentence uses “balance” with the same meaning as the sentence above?
  key: Pay half now and the *balance* when the blouses are ready.
  distractors:
  - text: She lost her *balance* on the wet stones of the ford.
    distractorType: wrong_sense
    rationale: Losing one’s balance is losing physical steadiness.
  - text: The goldsmith weighed the chain on a small brass *balance*.
    distractorType: wrong_sense
    rationale: The goldsmith’s brass balance is a pair of scales.
  - text: A good editor keeps a *balance* between news and comment.
    distractorType: wrong_sense
    rationale: A balance between two things is a proper proportion of each.
  explanation: Part of the order has arrived, and the balance is ==the part still to come==. The same
    sense appears when half a bill is paid now and the rest later. It does not matter that one remainder
    is jewellery and the other money.

- id: q_word_usage_0041
  difficulty: medium
  skill: adjective_senses
  word: modest
  stimulus: For a painter of such fame, he is remarkably *modest* about his work.
  stem: Choose the sentence in which “modest” means what it means above.
  key: She is too *modest* to mention her three gold medals.
  distractors:
  - text: The bank reported a *modest* rise in deposits this quarter.
    distractorType: wrong_sense
    rationale: A modest rise is a fairly small one.
  - text: Visitors to the village are advised to wear *modest* clothing.
    distractorType: wrong_sense
    rationale: Modest clothing covers the body decently.
  - text: The great painter was born in a *modest* house beside the tannery.
    distractorType: wrong_sense
    rationale: A modest house is simple and inexpensive; it has no attitude to its achievements.
  explanation: The word describes the painter’s attitude, not the size of anything he owns. He is
    famous but ==does not boast==. The woman who will not mention her medals has the same quality.

- id: q_word_usage_0042
  difficulty: hard
  skill: look_alike_words
  word: avail
  stimulus: Avail
  stem: Which sentence uses the word incorrectly?
  key: Her colleagues finally *availed* upon her to stay for another year.
  distractors:
  - text: All his eloquence *availed* him nothing before that particular judge.
    distractorType: wrong_sense
    rationale: “Availed him nothing” is a formal way of saying that it did not help him.
  - text: Courage alone could not *avail* against such heavy artillery.
    distractorType: wrong_sense
    rationale: To avail against something is to be effective against it.
  - text: Of what *avail* is a library that nobody is allowed to enter?
    distractorType: wrong_sense
    rationale: As a noun, “avail” means use or benefit.
  explanation: To succeed in persuading someone is to ==prevail upon them==. “Avail” means to help
    or be of use, usually in negative sentences, and to avail oneself of something is to make use
    of it.

- id: q_word_usage_0043
  difficulty: hard
  skill: noun_senses
  word: constitution
  stimulus: The club’s rules require the *constitution* of a fresh committee within a month of each
    election.
  stem: Which sentence uses “constitution” with the same meaning as the sentence above?
  key: The minister announced the *constitution* of a new inquiry panel.
  distractors:
  - text: The club’s *constitution* requires an election every two years.
    distractorType: wrong_sense
    rationale: A club’s constitution is its set of governing rules.
  - text: Only a strong *constitution* could survive six winters at that camp.
    distractorType: wrong_sense
    rationale: A strong constitution is robust physical health.
  - text: Chemists are studying the *constitution* of the strange alloy.
    distractorType: wrong_sense
    rationale: The constitution of an alloy is what it is made of, not the act of forming it.
  explanation: Clubs have constitutions and committees have a composition, but ==within a month==
    shows that this is something to be done. It is the act of setting up a body, like the minister’s
    formation of an inquiry panel.

- id: q_word_usage_0044
  difficulty: medium
  skill: verb_senses
  word: allow
  stimulus: An online filing system *allows* appeals to be lodged from anywhere.
  stem: Choose the sentence in which “allow” means what it means above.
  key: The wider gate *allows* tractors to reach the threshing yard.
  distractors:
  - text: Even his critics *allow* that he is a superb organiser.
    distractorType: wrong_sense
    rationale: Critics who allow that something is true concede it.
  - text: '*Allow* three metres of cloth for each pair of curtains.'
    distractorType: wrong_sense
    rationale: To allow three metres is to set that amount aside in a calculation.
  - text: The appeal was *allowed*, and the fine was refunded.
    distractorType: wrong_sense
    rationale: A court allows an appeal when it decides in its favour.
  explanation: A filing system does not decide appeals. It ==makes it possible== to lodge them from
    a distance, just as the wider gate makes it possible for tractors to get through. Neither involves
    anyone’s judgement.

- id: q_word_usage_0045
  difficulty: easy
  skill: verb_senses
  word: extend
  stimulus: After the deadline was missed, the editor *extended* her apologies to the readers.
  stem: In which sentence is “extend” used in the same sense as above?
  key: The bride’s family *extended* a warm welcome to every guest.
  distractors:
  - text: The deadline for entries has been *extended* by a fortnight.
    distractorType: wrong_sense
    rationale: Extending a deadline is moving it to a later date.
  - text: The teak forest *extends* from the river to the foothills.
    distractorType: wrong_sense
    rationale: A forest extends over the area that it covers.
  - text: The trainee *extended* his arm so that the nurse could find a vein.
    distractorType: wrong_sense
    rationale: To extend an arm is to stretch it out physically.
  explanation: The deadline is only the reason for the apologies. To extend apologies is ==to offer
    them==, with no idea of making anything longer. The bride’s family offers its welcome in the same
    sense.

- id: q_word_usage_0046
  difficulty: medium
  skill: phrasal_verbs
  word: put down
  stimulus: The mechanic never misses a chance to *put* his apprentice *down* with some sneering remark.
  stem: Which sentence uses “put down” with the same meaning as the sentence above?
  key: He is forever *putting* his juniors *down* in front of clients.
  distractors:
  - text: The revolt was *put down* within a week by loyal troops.
    distractorType: wrong_sense
    rationale: Putting down a revolt is crushing it.
  - text: The mechanic *put* the noise *down* to a loose belt.
    distractorType: wrong_sense
    rationale: To put a noise down to something is to name that as its cause.
  - text: We have *put down* ten thousand rupees to reserve the hall.
    distractorType: wrong_sense
    rationale: To put down money is to pay a deposit.
  explanation: The means used is ==some sneering remark==, so the apprentice is being made to feel
    small. The man who belittles his juniors before clients is doing the same. A revolt, by contrast,
    is put down by force.

- id: q_word_usage_0047
  difficulty: easy
  skill: sound_alike_words
  word: sight
  stimulus: Sight
  stem: In which sentence is this word used incorrectly?
  key: Counsel *sighted* three judgments in support of her case.
  distractors:
  - text: After nineteen days at sea, the crew at last *sighted* land.
    distractorType: wrong_sense
    rationale: To sight land is to see it for the first time.
  - text: A good accompanist can play almost any song at *sight*.
    distractorType: wrong_sense
    rationale: To play at sight is to perform music without having studied it.
  - text: She has set her *sights* on a seat in the national orchestra.
    distractorType: wrong_sense
    rationale: To set one’s sights on something is to make it one’s aim.
  explanation: To quote something as an authority is to ==cite it==. “Sight” always has to do with
    seeing, whether it is catching a first glimpse, taking aim or reading music as soon as it is seen.
