- id: q_word_usage_0155
  difficulty: medium
  skill: noun_senses
  word: authority
  stimulus: Expert though she is, the port’s surveyor has no *authority* to detain a ship.
  stem: Choose the sentence in which “authority” means what it means above.
  key: Only the stationmaster has the *authority* to hold a train.
  distractors:
  - text: She is a leading *authority* on early coinage.
    distractorType: wrong_sense
    rationale: An authority on a subject is an expert.
  - text: The port *authority* has raised its fees for fishing boats.
    distractorType: wrong_sense
    rationale: A port authority is an organisation.
  - text: The young conductor spoke with such *authority* that everyone fell silent.
    distractorType: wrong_sense
    rationale: To speak with authority is to sound confident and commanding, whatever one’s official
      powers.
  explanation: The surveyor has plenty of knowledge. What she lacks is ==the official right to act==,
    in this case to detain a ship. The stationmaster does have such a right where trains are concerned.

- id: q_word_usage_0156
  difficulty: hard
  skill: verb_senses
  word: address
  stimulus: Her warning, though it named no one, was plainly *addressed* to the two latecomers.
  stem: In which sentence is “address” used in the same sense as above?
  key: Complaints about the catering should be *addressed* to the secretary.
  distractors:
  - text: The revised plan does nothing to *address* the lack of parking.
    distractorType: wrong_sense
    rationale: To address a problem is to try to deal with it.
  - text: The colonel *addressed* the troops on the eve of the battle.
    distractorType: wrong_sense
    rationale: To address troops is to make a speech to them; the object is the audience, not the
      message.
  - text: Junior counsel *addressed* the magistrate as “Your Honour” throughout.
    distractorType: wrong_sense
    rationale: To address someone as something is to use that title for them.
  explanation: The thing addressed is the warning, and “to” introduces ==the people for whom it was
    meant==. The verb means to direct a message at someone, as complaints are directed to the secretary.
    When the colonel addresses troops, the object is the audience instead.

- id: q_word_usage_0157
  difficulty: easy
  skill: verb_senses
  word: treat
  stimulus: Doctors should not *treat* every question as a challenge to their skill.
  stem: Which sentence uses “treat” with the same meaning as the sentence above?
  key: The inspector *treated* our complaint as a joke.
  distractors:
  - text: The clinic *treats* about forty patients with malaria each month.
    distractorType: wrong_sense
    rationale: A clinic treats patients by giving medical care.
  - text: The planks are *treated* with oil before the hull is assembled.
    distractorType: wrong_sense
    rationale: Planks are treated by having a protective substance applied.
  - text: Anoop *treated* the whole newsroom to lunch on his promotion.
    distractorType: wrong_sense
    rationale: To treat people to lunch is to pay for it.
  explanation: Doctors treat patients, but here the object is a question and it is followed by ==as
    a challenge==. The verb means to regard something in a certain way, as the inspector regarded
    the complaint as a joke.

- id: q_word_usage_0158
  difficulty: medium
  skill: verb_senses
  word: submit
  stimulus: The lawyer fought the takeover for a year, but in the end she had to *submit*.
  stem: Choose the sentence in which “submit” means what it means above.
  key: The garrison *submitted* only after its wells had run dry.
  distractors:
  - text: Candidates must *submit* two photographs along with the form.
    distractorType: wrong_sense
    rationale: To submit photographs is to hand them in.
  - text: Counsel *submitted* that the delay was no fault of her client.
    distractorType: wrong_sense
    rationale: Counsel submits a point by putting it to the court.
  - text: Every sample is *submitted* to intense heat before it is approved.
    distractorType: wrong_sense
    rationale: Samples submitted to heat are made to undergo it; they do not stop resisting.
  explanation: Lawyers submit papers and arguments, but here the verb has no object and ==follows
    a year of fighting==. It means to give in to a stronger force, as the garrison did when its water
    failed.

- id: q_word_usage_0159
  difficulty: hard
  skill: look_alike_words
  word: consummate
  stimulus: Consummate
  stem: In which sentence is this word used incorrectly?
  key: The salary will be *consummate* with the candidate’s experience.
  distractors:
  - text: The merger was finally *consummated* after two years of negotiation.
    distractorType: wrong_sense
    rationale: To consummate a deal is to complete it.
  - text: He was a *consummate* liar who deceived even his own lawyer.
    distractorType: wrong_sense
    rationale: A consummate liar is an extremely accomplished one.
  - text: She handled the hostile audience with *consummate* ease.
    distractorType: wrong_sense
    rationale: Consummate ease is complete, masterly ease.
  explanation: Pay that is in proportion to experience is ==commensurate with it==. The adjective
    “consummate” means supremely skilled or complete, and can be used of bad qualities as well as
    good. The verb means to bring something to completion.

- id: q_word_usage_0160
  difficulty: medium
  skill: mistaken_meaning
  word: susceptible
  stimulus: Susceptible
  stem: Which sentence uses the word incorrectly?
  key: The guard grew *susceptible* of the visitor and searched his bag.
  distractors:
  - text: The claim is interesting but hardly *susceptible* of proof.
    distractorType: wrong_sense
    rationale: “Susceptible of proof” is formal English for capable of being proved.
  - text: He was a *susceptible* youth who fell in love every other month.
    distractorType: wrong_sense
    rationale: A susceptible person is one whose feelings are easily stirred.
  - text: This variety of wheat is highly *susceptible* to rust in damp years.
    distractorType: wrong_sense
    rationale: To be susceptible to a disease is to catch it easily.
  explanation: Someone who distrusts a person is ==suspicious of== them. “Susceptible” means easily
    affected or impressed. It can be followed by “of”, but then it means “capable of”, as when a claim
    is susceptible of proof.

- id: q_word_usage_0161
  difficulty: easy
  skill: mistaken_meaning
  word: win
  stimulus: Win
  stem: In which sentence is this word used incorrectly?
  key: Our side *won* the defending champions by six wickets.
  distractors:
  - text: Her frankness *won* her as many enemies as friends.
    distractorType: wrong_sense
    rationale: “Win” can mean to bring someone something as a result of their conduct.
  - text: These fields were *won* from the sea three centuries ago.
    distractorType: wrong_sense
    rationale: Land is won from the sea when it is reclaimed with effort.
  - text: The talks were hard, but good sense *won* through in the end.
    distractorType: wrong_sense
    rationale: To win through is to succeed after difficulties.
  explanation: You win a match or a prize, but ==you beat an opponent==. When “win” has people as
    its object, it means to gain their support or friendship, and that cannot be done by six wickets.

- id: q_word_usage_0162
  difficulty: hard
  skill: look_alike_words
  word: purport
  stimulus: Purport
  stem: Which sentence uses the word incorrectly?
  key: She *purported* herself with dignity throughout the long trial.
  distractors:
  - text: The *purport* of his long letter was that he wanted more money.
    distractorType: wrong_sense
    rationale: The purport of a letter is its substance.
  - text: The book does not *purport* to be a complete history.
    distractorType: wrong_sense
    rationale: To purport to be something is to claim to be it.
  - text: The court set aside the *purported* sale of the widow’s land.
    distractorType: wrong_sense
    rationale: A purported sale is one that is claimed to be valid but may not be.
  explanation: To conduct oneself in a certain way is to ==comport oneself==. “Purport” means to claim
    to be or do something, often doubtfully, and as a noun it is the general meaning of what is said.

- id: q_word_usage_0163
  difficulty: medium
  skill: look_alike_words
  word: accede
  stimulus: Accede
  stem: In which sentence is this word used incorrectly?
  key: The driver was fined for *acceding* the speed limit.
  distractors:
  - text: She *acceded* to the throne at the age of nineteen.
    distractorType: wrong_sense
    rationale: To accede to a throne is to become the ruler.
  - text: Four more countries *acceded* to the treaty that year.
    distractorType: wrong_sense
    rationale: To accede to a treaty is to join it formally.
  - text: The manager reluctantly *acceded* to our request for leave.
    distractorType: wrong_sense
    rationale: To accede to a request is to agree to it.
  explanation: To go beyond a limit is to ==exceed it==. “Accede” is normally followed by “to”, and
    means to agree to a request, to take up a high office or to become a party to a treaty.

- id: q_word_usage_0164
  difficulty: medium
  skill: adjective_senses
  word: acute
  stimulus: A tea taster’s sense of smell must be unusually *acute*.
  stem: Choose the sentence in which “acute” means what it means above.
  key: Owls rely on their *acute* hearing to hunt at night.
  distractors:
  - text: The district faces an *acute* shortage of trained nurses.
    distractorType: wrong_sense
    rationale: An acute shortage is a severe one.
  - text: The two tracks meet at an *acute* angle beyond the bridge.
    distractorType: wrong_sense
    rationale: An acute angle is less than ninety degrees.
  - text: Her review contains some *acute* remarks on the novel’s structure.
    distractorType: wrong_sense
    rationale: Acute remarks show intelligence, not a sensitive eye, ear or nose.
  explanation: The word describes ==a sense of smell==, so it means able to detect very faint things.
    The owl’s hearing is acute in just that way. Acute remarks are sharp too, but the sharpness belongs
    to the intellect.

- id: q_word_usage_0165
  difficulty: hard
  skill: look_alike_words
  word: contrive
  stimulus: Contrive
  stem: In which sentence is this word used incorrectly?
  key: The guards *contrived* at the smuggling by looking the other way.
  distractors:
  - text: Needing two runs from ten balls, we somehow *contrived* to lose.
    distractorType: wrong_sense
    rationale: “Contrive to” is used ironically of bringing about one’s own misfortune.
  - text: The castaways *contrived* a sail out of shirts and sacking.
    distractorType: wrong_sense
    rationale: To contrive an object is to make it ingeniously from what is at hand.
  - text: She *contrived* a meeting between the two cousins, who suspected nothing.
    distractorType: wrong_sense
    rationale: To contrive a meeting is to bring it about by scheming.
  explanation: To let wrongdoing happen by pretending not to see it is to ==connive at it==. “Contrive”
    means to devise something or manage to do it, and is often used ironically of people who manage
    to do something foolish.

- id: q_word_usage_0166
  difficulty: easy
  skill: mistaken_meaning
  word: vacant
  stimulus: Vacant
  stem: Which sentence uses the word incorrectly?
  key: He drank the last drop and put down the *vacant* bottle.
  distractors:
  - text: The clerk answered my question with a *vacant* stare.
    distractorType: wrong_sense
    rationale: A vacant stare shows no understanding or interest.
  - text: The post of librarian fell *vacant* when she moved to Imphal.
    distractorType: wrong_sense
    rationale: A post falls vacant when its holder leaves.
  - text: The house is offered for sale with *vacant* possession.
    distractorType: wrong_sense
    rationale: Vacant possession means that no occupant will remain after the sale.
  explanation: “Vacant” is used of places and posts that have no occupant, and of faces that show
    no thought. A container with nothing in it is simply ==empty==. The two words overlap, but they
    do not go with the same nouns.

- id: q_word_usage_0167
  difficulty: hard
  skill: verb_senses
  word: meet
  stimulus: The trust’s attempt to raise its standards *met* unexpected difficulties.
  stem: Choose the sentence in which “meet” means what it means above.
  key: His proposal *met* stiff resistance from the older members.
  distractors:
  - text: The new pump does not *meet* the required safety standards.
    distractorType: wrong_sense
    rationale: To meet standards is to satisfy them.
  - text: The trust has offered to *meet* the cost of her surgery.
    distractorType: wrong_sense
    rationale: To meet a cost is to pay it.
  - text: The two forest trails *meet* just below the waterfall.
    distractorType: wrong_sense
    rationale: Trails meet where they physically join.
  explanation: Standards can be met, but the object here is ==unexpected difficulties==, and an attempt
    does not satisfy or pay for those. It runs into them. The proposal that met resistance encountered
    an obstacle in the same way.

- id: q_word_usage_0168
  difficulty: hard
  skill: noun_senses
  word: question
  stimulus: Nobody doubts that the witness is too ill to travel, so any *question* of recalling him
    has vanished.
  stem: In which sentence is “question” used in the same sense as above?
  key: There is no *question* of the match being replayed.
  distractors:
  - text: Her honesty is beyond *question*, whatever one thinks of her methods.
    distractorType: wrong_sense
    rationale: “Beyond question” means beyond doubt.
  - text: Good tailoring is largely a *question* of accurate measurement.
    distractorType: wrong_sense
    rationale: “A question of measurement” means a matter that depends on it.
  - text: The witness asked counsel to repeat the *question* more slowly.
    distractorType: wrong_sense
    rationale: The question that counsel repeats is a request for information.
  explanation: Doubt and a witness suggest two other senses. But the witness is ==too ill to travel==,
    so what has vanished is the possibility of recalling him. To say that there is no question of
    a replay is likewise to say that there is no chance of one.

- id: q_word_usage_0169
  difficulty: medium
  skill: look_alike_words
  word: signal
  stimulus: Signal
  stem: In which sentence is this word used incorrectly?
  key: The coach *signalled* out one fielder for special praise.
  distractors:
  - text: The campaign to attract tourists was a *signal* failure.
    distractorType: wrong_sense
    rationale: As an adjective, “signal” means striking or notable.
  - text: Her resignation *signalled* the end of an era at the paper.
    distractorType: wrong_sense
    rationale: To signal something is to be a sign of it.
  - text: He was honoured for *signal* services to medicine.
    distractorType: wrong_sense
    rationale: Signal services are outstanding ones.
  explanation: To choose one person from a group is to ==single them out==. “Signal” means to indicate
    something. It is also an adjective meaning notable, which makes “a signal failure” correct even
    when no railway is involved.

- id: q_word_usage_0170
  difficulty: medium
  skill: phrasal_verbs
  word: come across
  stimulus: In her letters about money, the old lady *comes across* as surprisingly shrewd.
  stem: Choose the sentence in which “come across” means what it means above.
  key: He *comes across* as arrogant in interviews, though he is only shy.
  distractors:
  - text: She *came across* the deed while clearing out a cupboard.
    distractorType: wrong_sense
    rationale: To come across a deed is to find it by chance.
  - text: The speaker’s main point did not *come across* at all.
    distractorType: wrong_sense
    rationale: A point comes across when it is understood; this is not about how a person seems.
  - text: After some pressure, the sponsor *came across* with the money.
    distractorType: wrong_sense
    rationale: To come across with money is to hand it over.
  explanation: The words ==as surprisingly shrewd== describe the impression that she makes on a reader.
    The shy man who seems arrogant also gives an impression. Nobody is finding the letters or handing
    over the money.

- id: q_word_usage_0171
  difficulty: easy
  skill: mistaken_meaning
  word: bequeath
  stimulus: Bequeath
  stem: In which sentence is this word used incorrectly?
  key: She *bequeathed* this house from her aunt, who died last year.
  distractors:
  - text: The outgoing manager *bequeathed* us a mountain of unpaid bills.
    distractorType: wrong_sense
    rationale: Problems can be bequeathed to those who come after.
  - text: He *bequeathed* his entire library to the village school.
    distractorType: wrong_sense
    rationale: To bequeath property is to leave it in a will.
  - text: The sailors of that age *bequeathed* many words to our language.
    distractorType: wrong_sense
    rationale: An earlier age bequeaths what it hands down.
  explanation: The person who dies bequeaths; the person who receives ==inherits==. The aunt bequeathed
    the house to her niece, so the sentence has the direction of the gift backwards. The verb can
    also be used figuratively of anything left to successors.

- id: q_word_usage_0172
  difficulty: easy
  skill: noun_senses
  word: order
  stimulus: The new captain could not keep *order* among the younger players.
  stem: Which sentence uses “order” with the same meaning as the sentence above?
  key: Police took an hour to restore *order* outside the stadium.
  distractors:
  - text: The witnesses were called in *order* of their arrival.
    distractorType: wrong_sense
    rationale: The order of arrival is a sequence.
  - text: The boatyard has received an *order* for six trawlers.
    distractorType: wrong_sense
    rationale: An order for trawlers is a request to supply goods.
  - text: The captain gave the *order* to abandon the trench.
    distractorType: wrong_sense
    rationale: The order to abandon a trench is a command.
  explanation: Captains give orders, but to ==keep order== is to make sure that people behave peacefully
    and follow the rules. That is the state which the police had to restore outside the stadium.

- id: q_word_usage_0173
  difficulty: easy
  skill: verb_senses
  word: support
  stimulus: Cracks in the pillars *support* the engineer’s theory that the ground is sinking.
  stem: Choose the sentence in which “support” means what it means above.
  key: The fingerprints do not *support* the watchman’s version of events.
  distractors:
  - text: Six stone pillars *support* the roof of the old station.
    distractorType: wrong_sense
    rationale: Pillars support a roof by bearing its weight.
  - text: She *supports* a family of five on a tailor’s earnings.
    distractorType: wrong_sense
    rationale: To support a family is to provide its living.
  - text: Kumaran has *supported* the same football club since his childhood.
    distractorType: wrong_sense
    rationale: To support a club is to be its loyal follower.
  explanation: Pillars hold up roofs, but the subject here is the cracks and the object is ==the engineer’s
    theory==. The cracks are evidence that it is true. The fingerprints fail to provide such evidence
    for the watchman’s story.

- id: q_word_usage_0174
  difficulty: medium
  skill: adjective_senses
  word: close
  stimulus: On *close* inspection, the jeweller found that two of the stones were glass.
  stem: In which sentence is “close” used in the same sense as above?
  key: The contract will not survive a *close* reading by a lawyer.
  distractors:
  - text: The contest was so *close* that the votes were counted twice.
    distractorType: wrong_sense
    rationale: A close contest is one that is nearly equal.
  - text: The examination hall felt *close*, with every window shut.
    distractorType: wrong_sense
    rationale: A close room is stuffy.
  - text: The old jeweller is very *close* about his business affairs.
    distractorType: wrong_sense
    rationale: A person who is close about something is secretive.
  explanation: The inspection was ==careful enough to expose the false stones==. “Close” here means
    thorough and attentive to detail, as it does when a lawyer gives a contract a close reading.

- id: q_word_usage_0175
  difficulty: hard
  skill: look_alike_words
  word: subsist
  stimulus: Subsist
  stem: In which sentence is this word used incorrectly?
  key: The paper was ordered to *subsist* from publishing the letters.
  distractors:
  - text: Neither partner may start a rival firm while the agreement *subsists*.
    distractorType: wrong_sense
    rationale: An agreement subsists as long as it remains in force.
  - text: Copyright *subsists* in a letter even if it is never published.
    distractorType: wrong_sense
    rationale: In law, a right subsists in the thing to which it attaches.
  - text: The stranded climbers *subsisted* on biscuits and melted snow.
    distractorType: wrong_sense
    rationale: To subsist on something is to survive on it.
  explanation: To stop doing something is to ==desist from it==. “Subsist” means to stay alive on
    very little, and in legal English to exist or remain in force, so it is correctly used of a contract
    or a copyright.

- id: q_word_usage_0176
  difficulty: hard
  skill: look_alike_words
  word: protest
  stimulus: Protest
  stem: Which sentence uses the word incorrectly?
  key: The worn steps *protest* to the library’s great popularity.
  distractors:
  - text: The prisoner *protested* his innocence to the very end.
    distractorType: wrong_sense
    rationale: To protest one’s innocence is to insist on it.
  - text: He *protested* his undying love, but she remained unconvinced.
    distractorType: wrong_sense
    rationale: To protest love is to declare it solemnly.
  - text: We paid the surcharge under *protest* and then wrote to the ombudsman.
    distractorType: wrong_sense
    rationale: To act under protest is to do so while recording an objection.
  explanation: Things that provide evidence ==attest to== a fact. “Protest” can mean to declare firmly
    as well as to object, but the declaring is done by a person who is being doubted or accused, never
    by a piece of evidence.

- id: q_word_usage_0177
  difficulty: hard
  skill: adjective_senses
  word: general
  stimulus: The details are disputed, but the belief that the manager must go is now *general*.
  stem: In which sentence is “general” used in the same sense as above?
  key: The plan has met with *general* approval among the staff.
  distractors:
  - text: Give me the *general* idea and leave the details for later.
    distractorType: wrong_sense
    rationale: The general idea is the outline without the details.
  - text: The shop sells *general* goods, from buckets to biscuits.
    distractorType: wrong_sense
    rationale: General goods are of many kinds, not specialised.
  - text: The *general* manager has overruled both of her deputies.
    distractorType: wrong_sense
    rationale: A general manager has overall charge.
  explanation: The mention of details suggests “broad, not detailed”, but the belief itself is quite
    precise. What has changed is ==how many people hold it==. “General” means widespread, as it does
    when most of the staff approve of a plan.

- id: q_word_usage_0178
  difficulty: medium
  skill: mistaken_meaning
  word: patent
  stimulus: Patent
  stem: Which sentence uses the word incorrectly?
  key: The virus can stay *patent* for years, giving no sign of its presence.
  distractors:
  - text: It is a *patent* absurdity to tax people on money they never received.
    distractorType: wrong_sense
    rationale: A patent absurdity is an obvious one.
  - text: Her dislike of the new arrangement was *patent* to everyone in the room.
    distractorType: wrong_sense
    rationale: What is patent to everyone is plain to see.
  - text: My grandfather put his faith in *patent* medicines.
    distractorType: wrong_sense
    rationale: Patent medicines are branded remedies sold without a prescription.
  explanation: 'Something present but hidden is ==latent==. “Patent” is its opposite: open and obvious.
    The word also refers to an inventor’s exclusive right, and hence to branded remedies and a glossy
    kind of leather.'

- id: q_word_usage_0179
  difficulty: medium
  skill: verb_senses
  word: deliver
  stimulus: A timely legacy *delivered* the tailor from his creditors.
  stem: Choose the sentence in which “deliver” means what it means above.
  key: Only the early rains *delivered* the district from famine.
  distractors:
  - text: The tailor promised to *deliver* the suits to our house.
    distractorType: wrong_sense
    rationale: To deliver suits is to take them to the customer.
  - text: Jasleen *delivered* her opening speech without a glance at her notes.
    distractorType: wrong_sense
    rationale: To deliver a speech is to give it.
  - text: The village midwife has *delivered* more than three hundred babies.
    distractorType: wrong_sense
    rationale: A midwife delivers babies by assisting at their birth.
  explanation: The tailor is not bringing anything to anyone. He is delivered ==from his creditors==,
    which means rescued from them. The rains saved the district from famine in this same formal sense.

- id: q_word_usage_0180
  difficulty: medium
  skill: noun_senses
  word: distinction
  stimulus: Our law college awards a *distinction* for any mark above seventy-five.
  stem: In which sentence is “distinction” used in the same sense as above?
  key: Faizan was awarded a *distinction* in his final music examination.
  distractors:
  - text: The law makes a *distinction* between carelessness and intent.
    distractorType: wrong_sense
    rationale: A distinction between two things is a difference.
  - text: She is a surgeon of great *distinction* in her field.
    distractorType: wrong_sense
    rationale: A surgeon of distinction is outstanding in her profession, not the holder of a grade.
  - text: The town has the *distinction* of owning the state’s oldest bridge.
    distractorType: wrong_sense
    rationale: The distinction of having the oldest bridge is a special claim to notice.
  explanation: This distinction is ==awarded for a mark== above a certain level, so it is a grade.
    Faizan’s result in his music examination is the same thing. The surgeon’s distinction is excellence
    in general, which no examiner hands out.
