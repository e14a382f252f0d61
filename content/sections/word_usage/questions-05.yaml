- id: q_word_usage_0102
  difficulty: easy
  skill: noun_senses
  word: figure
  stimulus: Looking up from her sums, the cashier saw a tall *figure* in the doorway.
  stem: In which sentence is “figure” used in the same sense as above?
  key: A lone *figure* could be seen moving along the misty ridge.
  distractors:
  - text: The final *figure* for repairs was twice the original estimate.
    distractorType: wrong_sense
    rationale: The figure for repairs is an amount of money.
  - text: She became a leading *figure* in the revival of folk music.
    distractorType: wrong_sense
    rationale: A leading figure is an important person, not a shape that someone sees.
  - text: The wiring is shown in the *figure* on the facing page.
    distractorType: wrong_sense
    rationale: A figure on a page is a diagram.
  explanation: The cashier has been working with numbers, but what she sees is tall and stands ==in
    the doorway==. It is the shape of a person who has not yet been identified, like the one on the
    misty ridge.

- id: q_word_usage_0103
  difficulty: medium
  skill: noun_senses
  word: office
  stimulus: When the treasurer retired, half the *office* was in tears.
  stem: Which sentence uses “office” with the same meaning as the sentence above?
  key: The whole *office* turned up to cheer him at the finals.
  distractors:
  - text: The dispute was settled through the good *offices* of a neighbour.
    distractorType: wrong_sense
    rationale: Someone’s good offices are their help as a go-between.
  - text: She held the *office* of treasurer for eleven years.
    distractorType: wrong_sense
    rationale: The office of treasurer is the post itself.
  - text: The architect’s *office* overlooks the building site itself.
    distractorType: wrong_sense
    rationale: An office that overlooks a site is a room or building.
  explanation: A post cannot weep and neither can a room. Since ==half the office was in tears==,
    the word stands for the people who work there. The office that turns up to cheer is also a body
    of colleagues.

- id: q_word_usage_0104
  difficulty: hard
  skill: mistaken_meaning
  word: enjoin
  stimulus: Enjoin
  stem: Which sentence uses the word incorrectly?
  key: A covered bridge *enjoins* the two wings of the hospital.
  distractors:
  - text: The firm was *enjoined* from using its rival’s trademark.
    distractorType: wrong_sense
    rationale: In law, to enjoin someone from an act is to prohibit it.
  - text: The doctor *enjoined* complete rest for at least a month.
    distractorType: wrong_sense
    rationale: To enjoin a course of action is to prescribe it with authority.
  - text: She *enjoined* us to say nothing until the results were out.
    distractorType: wrong_sense
    rationale: To enjoin someone to do something is to urge them strongly.
  explanation: Despite its spelling, “enjoin” ==does not mean to connect==; the bridge simply “joins”
    the wings. To enjoin is to urge or order something, and in law, rather surprisingly, it can also
    mean to forbid by an injunction.

- id: q_word_usage_0105
  difficulty: hard
  skill: adjective_senses
  word: particular
  stimulus: The cook, who is not usually fussy, attaches *particular* importance to fresh curd.
  stem: In which sentence is “particular” used in the same sense as above?
  key: Take *particular* care on the trail after heavy rain.
  distractors:
  - text: The head cook is very *particular* about how onions are sliced.
    distractorType: wrong_sense
    rationale: A person who is particular about something is hard to please.
  - text: Is there a *particular* train that you wish to catch?
    distractorType: wrong_sense
    rationale: A particular train is one specific train; the word identifies it and says nothing about
      degree.
  - text: The officer wrote a full and *particular* account of the arrest.
    distractorType: wrong_sense
    rationale: A particular account is a detailed one.
  explanation: “Fussy” hints at one sense, but the word describes the importance and not the cook.
    It means ==greater than usual==, and could be replaced by “special”. Particular care is likewise
    more care than one would normally take.

- id: q_word_usage_0106
  difficulty: easy
  skill: sound_alike_words
  word: descent
  stimulus: Descent
  stem: Which sentence uses the word incorrectly?
  key: The motion was passed without a murmur of *descent*.
  distractors:
  - text: The family claims *descent* from a famous court musician.
    distractorType: wrong_sense
    rationale: Descent from someone is ancestry.
  - text: The novel traces a proud man’s slow *descent* into poverty.
    distractorType: wrong_sense
    rationale: A descent into poverty is a decline.
  - text: We were unprepared for the sudden *descent* of twelve relatives.
    distractorType: wrong_sense
    rationale: A descent can be an unexpected visit by a number of people.
  explanation: Disagreement with a proposal is ==dissent==, which is pronounced in the same way. “Descent”
    is a going down, whether from a height, through the generations of a family or into a worse condition.

- id: q_word_usage_0107
  difficulty: easy
  skill: verb_senses
  word: suspend
  stimulus: During the repairs, the ferry was *suspended* from two enormous cranes.
  stem: Choose the sentence in which “suspend” means what it means above.
  key: A single lamp was *suspended* above the cutting table.
  distractors:
  - text: Ferry services were *suspended* until the flood had subsided.
    distractorType: wrong_sense
    rationale: Services that are suspended are stopped for a time.
  - text: The constable was *suspended* on half pay pending an inquiry.
    distractorType: wrong_sense
    rationale: A suspended constable is temporarily barred from duty.
  - text: Fine particles of clay remain *suspended* in the water for days.
    distractorType: wrong_sense
    rationale: Particles suspended in water are dispersed through it, not hung from a support.
  explanation: Ferry services are often suspended during repairs, but ==from two enormous cranes==
    shows that the boat itself was hanging in the air. The lamp hangs above the cutting table in the
    same sense.

- id: q_word_usage_0108
  difficulty: medium
  skill: mistaken_meaning
  word: gratuitous
  stimulus: Gratuitous
  stem: Which sentence uses the word incorrectly?
  key: We are deeply *gratuitous* to all who sent help.
  distractors:
  - text: The film is spoilt by several scenes of *gratuitous* violence.
    distractorType: wrong_sense
    rationale: Gratuitous violence is violence that the story does not need.
  - text: The society offers *gratuitous* legal advice to poor tenants.
    distractorType: wrong_sense
    rationale: In formal use, gratuitous advice is given without charge.
  - text: His remark about her accent was quite *gratuitous*.
    distractorType: wrong_sense
    rationale: A gratuitous remark is uncalled for.
  explanation: People who feel thanks are ==grateful==. “Gratuitous” looks as if it belongs with “gratitude”,
    but it means either given free of charge or, more often, done without any good reason.

- id: q_word_usage_0109
  difficulty: medium
  skill: mistaken_meaning
  word: resign
  stimulus: Resign
  stem: In which sentence is this word used incorrectly?
  key: The board *resigned* the manager, although he begged to stay.
  distractors:
  - text: Seeing that her queen was lost, the champion *resigned*.
    distractorType: wrong_sense
    rationale: In chess, to resign is to concede the game.
  - text: We *resigned* ourselves to a long night on the station platform.
    distractorType: wrong_sense
    rationale: To resign oneself to something is to accept it reluctantly.
  - text: He *resigned* all claim to the estate in favour of his sister.
    distractorType: wrong_sense
    rationale: To resign a claim is to give it up.
  explanation: Resigning is ==something that the holder of a post does==; an employer who removes
    him “dismisses” him. The verb can take an object, but that object is the thing given up, or oneself
    in the sense of accepting what cannot be changed.

- id: q_word_usage_0110
  difficulty: easy
  skill: mistaken_meaning
  word: pedestrian
  stimulus: Pedestrian
  stem: Which sentence uses the word incorrectly?
  key: Our editor is so *pedestrian* that no misplaced comma escapes her.
  distractors:
  - text: The plot is exciting, but the writing is sadly *pedestrian*.
    distractorType: wrong_sense
    rationale: Pedestrian writing is dull.
  - text: After a *pedestrian* first half, the match suddenly came to life.
    distractorType: wrong_sense
    rationale: A pedestrian performance is slow and uninspired.
  - text: The old cloth market has been turned into a *pedestrian* precinct.
    distractorType: wrong_sense
    rationale: A pedestrian precinct is reserved for people on foot.
  explanation: Someone who fusses over small points of correctness is ==pedantic==. As an adjective,
    “pedestrian” means either intended for walkers or dull and unimaginative, and dullness would not
    explain an eye for commas.

- id: q_word_usage_0111
  difficulty: easy
  skill: noun_senses
  word: margin
  stimulus: Publishers of examination guides enjoy a *margin* of thirty rupees on every copy.
  stem: In which sentence is “margin” used in the same sense as above?
  key: Grocers earn only a thin *margin* on rice and sugar.
  distractors:
  - text: The examiner had scribbled a question mark in the *margin*.
    distractorType: wrong_sense
    rationale: The examiner writes in the blank border of a page.
  - text: Our side won the debate by a *margin* of four votes.
    distractorType: wrong_sense
    rationale: A margin of four votes is the amount by which a contest is won.
  - text: Leave an hour early to give yourself a *margin* for delays.
    distractorType: wrong_sense
    rationale: A margin for delays is spare time allowed for safety.
  explanation: Books have margins on their pages, but this one is ==thirty rupees on every copy==.
    It is the difference between what an item costs and what it sells for, which is what the grocers
    find so thin.

- id: q_word_usage_0112
  difficulty: hard
  skill: mistaken_meaning
  word: contingent
  stimulus: Contingent
  stem: Which sentence uses the word incorrectly?
  key: It is morally *contingent* on every driver to report an accident.
  distractors:
  - text: The accounts list the pending lawsuit as a *contingent* liability.
    distractorType: wrong_sense
    rationale: A contingent liability arises only if a certain event occurs.
  - text: History is *contingent*, she argued, and might easily have gone otherwise.
    distractorType: wrong_sense
    rationale: What is contingent happens by chance and not by necessity.
  - text: The offer is *contingent* on your passing a medical test.
    distractorType: wrong_sense
    rationale: “Contingent on” correctly means conditional on.
  explanation: A duty that rests on someone is ==incumbent on== them. “Contingent on” has the same
    shape but means “dependent on”. The word also describes things that may or may not happen, and
    as a noun it is a group within a larger gathering.

- id: q_word_usage_0113
  difficulty: easy
  skill: phrasal_verbs
  word: hold up
  stimulus: Her theory about the bank robbery *holds up* well against the new evidence.
  stem: Choose the sentence in which “hold up” means what it means above.
  key: The alibi did not *hold up* under close questioning.
  distractors:
  - text: A fallen tree *held up* the express for two hours.
    distractorType: wrong_sense
    rationale: A tree holds up a train by delaying it.
  - text: Two masked men *held up* the branch just before closing time.
    distractorType: wrong_sense
    rationale: To hold up a bank is to rob it with threats of violence.
  - text: Her essay was *held up* as a model for the class.
    distractorType: wrong_sense
    rationale: To hold something up as a model is to present it as an example.
  explanation: The robbery is only what the theory is about. A theory that holds up ==remains convincing
    when it is tested==. The alibi faced the same kind of test under questioning, and failed it.

- id: q_word_usage_0114
  difficulty: hard
  skill: adjective_senses
  word: proper
  stimulus: Out here in the suburbs there are tea stalls, but no *proper* restaurant.
  stem: In which sentence is “proper” used in the same sense as above?
  key: He has not had a *proper* job since leaving college.
  distractors:
  - text: The suburbs are growing much faster than the city *proper*.
    distractorType: wrong_sense
    rationale: Placed after the noun, “proper” marks off the city itself from its surroundings.
  - text: Her aunt was too *proper* to laugh at such a joke.
    distractorType: wrong_sense
    rationale: A proper person is very concerned with correct behaviour.
  - text: Return each chisel to its *proper* place on the rack.
    distractorType: wrong_sense
    rationale: A tool’s proper place is the one assigned to it, not a place that is more genuine than
      others.
  explanation: The stalls serve food but ==do not count as the real thing==. “Proper” here means genuine
    and worthy of the name, as it does in “a proper job”. There is no suggestion of good manners or
    of a correct choice.

- id: q_word_usage_0115
  difficulty: hard
  skill: mistaken_meaning
  word: precipitate
  stimulus: Precipitate
  stem: In which sentence is this word used incorrectly?
  key: Timely repairs *precipitated* a collapse, so the bridge still stands.
  distractors:
  - text: The horse stopped dead and *precipitated* its rider into the ditch.
    distractorType: wrong_sense
    rationale: To precipitate someone is to throw them headlong.
  - text: He soon regretted his *precipitate* departure from the firm.
    distractorType: wrong_sense
    rationale: As an adjective, “precipitate” means hasty.
  - text: As the solution cools, the salt *precipitates* and sinks to the bottom.
    distractorType: wrong_sense
    rationale: A substance precipitates when it separates from a solution as a solid.
  explanation: 'To precipitate an event is ==to make it happen suddenly or too soon==. Since the bridge
    still stands, the repairs did the opposite: they “prevented” a collapse. The word’s other senses
    share the idea of falling or rushing headlong.'

- id: q_word_usage_0116
  difficulty: hard
  skill: verb_senses
  word: betray
  stimulus: By painting to please his employers, he felt, he had *betrayed* his own ideals.
  stem: Choose the sentence in which “betray” means what it means above.
  key: Critics say the paper has *betrayed* the principles of its founder.
  distractors:
  - text: A slight tremor in her voice *betrayed* her anxiety.
    distractorType: wrong_sense
    rationale: A tremor betrays anxiety by revealing it unintentionally.
  - text: The clerk *betrayed* his employers by working secretly for a rival.
    distractorType: wrong_sense
    rationale: The clerk harms people by helping their rival, which is treachery rather than a lapse
      from ideals.
  - text: A doctor must never *betray* a secret that a patient has confided.
    distractorType: wrong_sense
    rationale: To betray a secret is to disclose it.
  explanation: His employers are pleased, so he has not wronged them, and nothing hidden has come
    to light. He has ==abandoned the values that he was supposed to uphold==. The newspaper is accused
    of doing the same with its founder’s principles.

- id: q_word_usage_0117
  difficulty: medium
  skill: phrasal_verbs
  word: work out
  stimulus: Nobody at the quarry could *work out* why the costs had doubled.
  stem: In which sentence is “work out” used in the same sense as above?
  key: It took the detective a week to *work out* who had the key.
  distractors:
  - text: The catering *works out* at six hundred rupees a head.
    distractorType: wrong_sense
    rationale: Catering that works out at a price amounts to that price.
  - text: The partnership did not *work out*, and they parted within a year.
    distractorType: wrong_sense
    rationale: A partnership that does not work out is unsuccessful.
  - text: The quarry was *worked out* long before the railway came.
    distractorType: wrong_sense
    rationale: A quarry is worked out when nothing is left to extract.
  explanation: 'Costs and a quarry both appear, but the phrase is followed by a puzzle: ==why the
    costs had doubled==. To work it out is to find the answer by thinking, which is what the detective
    did.'

- id: q_word_usage_0118
  difficulty: hard
  skill: verb_senses
  word: compromise
  stimulus: By accepting the bank’s terms, we may *compromise* our chances of a better offer.
  stem: Which sentence uses “compromise” with the same meaning as the sentence above?
  key: Thinner beams would *compromise* the strength of the whole roof.
  distractors:
  - text: Neither family would *compromise* on the date of the wedding.
    distractorType: wrong_sense
    rationale: Families compromise when each gives up part of what it wants.
  - text: The judge *compromised* herself by dining with one of the parties.
    distractorType: wrong_sense
    rationale: The judge brings herself under suspicion by behaving improperly.
  - text: The bank warned that thousands of passwords had been *compromised*.
    distractorType: wrong_sense
    rationale: Passwords are compromised when outsiders gain access to them.
  explanation: 'Accepting terms sounds like meeting someone halfway, but the verb has an object: ==our
    chances==. To compromise them is to weaken them. Thinner beams would weaken the roof in the same
    way, and in neither case is any scandal or secret involved.'

- id: q_word_usage_0119
  difficulty: medium
  skill: noun_senses
  word: sense
  stimulus: A wise reader asks in which *sense* the poet is using “light”.
  stem: Choose the sentence in which “sense” means what it means above.
  key: The word is used here in its legal *sense*.
  distractors:
  - text: He had the *sense* to switch off the mains first.
    distractorType: wrong_sense
    rationale: Having the sense to do something is having good judgement.
  - text: The empty platform gave her a *sense* of unease.
    distractorType: wrong_sense
    rationale: A sense of unease is a feeling.
  - text: There is no *sense* in sowing before the rains arrive.
    distractorType: wrong_sense
    rationale: “There is no sense in it” means that it serves no useful purpose.
  explanation: The question is about ==how the poet is using a word==, so a sense here is one of that
    word’s meanings. A legal sense is also a meaning, the one that lawyers give to a term.

- id: q_word_usage_0120
  difficulty: medium
  skill: adjective_senses
  word: sound
  stimulus: The surveyor’s reasons for rejecting the house were entirely *sound*.
  stem: In which sentence is “sound” used in the same sense as above?
  key: Her uncle gave her *sound* advice about the loan.
  distractors:
  - text: The surveyor found the roof timbers perfectly *sound*.
    distractorType: wrong_sense
    rationale: Sound timbers are physically undamaged.
  - text: Our team received a *sound* beating in the semi-final.
    distractorType: wrong_sense
    rationale: A sound beating is a thorough one.
  - text: The passengers were in such a *sound* sleep that nobody stirred.
    distractorType: wrong_sense
    rationale: A sound sleep is deep and unbroken.
  explanation: The house may well be rotten; it is ==the surveyor’s reasons== that are sound. Used
    of thinking, the word means sensible and well founded, and it describes the uncle’s advice in
    the same way.

- id: q_word_usage_0121
  difficulty: easy
  skill: set_phrases
  word: peak
  stimulus: Peak
  stem: In which sentence is this word used incorrectly?
  key: He tore up the invitation in a fit of *peak*.
  distractors:
  - text: He pulled the *peak* of his cap down over his eyes.
    distractorType: wrong_sense
    rationale: The peak of a cap is its projecting brim.
  - text: The coach worries that her sprinters will *peak* too early.
    distractorType: wrong_sense
    rationale: Athletes peak when they reach their best form.
  - text: Whisk the egg whites until they form stiff *peaks*.
    distractorType: wrong_sense
    rationale: Peaks are the points in which a whisked mixture stands up.
  explanation: Irritation caused by wounded pride is “pique”, and the phrase is ==a fit of pique==.
    “Peak” sounds the same but means a highest point or something that projects, like the front of
    a cap.

- id: q_word_usage_0122
  difficulty: easy
  skill: verb_senses
  word: draw
  stimulus: Players continue to *draw* their salaries even when matches are cancelled.
  stem: Choose the sentence in which “draw” means what it means above.
  key: Retired guards *draw* their pensions at the counter on the left.
  distractors:
  - text: The exhibition of miniatures *drew* larger crowds than anyone expected.
    distractorType: wrong_sense
    rationale: An exhibition draws crowds by attracting them.
  - text: It is too early to *draw* conclusions from a single trench.
    distractorType: wrong_sense
    rationale: To draw a conclusion is to reach it by reasoning.
  - text: The visitors batted all day and managed to *draw* the match.
    distractorType: wrong_sense
    rationale: To draw a match is to finish it with neither side winning.
  explanation: The players and matches suggest a tied game, but the object is ==their salaries==.
    To draw a salary is to receive money that is regularly due, as the retired guards do with their
    pensions.

- id: q_word_usage_0123
  difficulty: hard
  skill: noun_senses
  word: licence
  stimulus: A doctor’s certificate is not a *licence* to be rude to the nurses.
  stem: In which sentence is “licence” used in the same sense as above?
  key: He took the coach’s silence as *licence* to skip training.
  distractors:
  - text: The film takes considerable *licence* with the facts of the siege.
    distractorType: wrong_sense
    rationale: A film’s licence with facts is an artist’s freedom to depart from accuracy.
  - text: The pharmacy’s *licence* expires at the end of March.
    distractorType: wrong_sense
    rationale: A pharmacy’s licence is an official permit to trade.
  - text: Moralists condemned the *licence* and drunkenness of the old court.
    distractorType: wrong_sense
    rationale: The licence of the old court is the immoral behaviour itself, not an excuse for it.
  explanation: The certificate and the words “a licence” suggest an official permit, but no authority
    issues permits for rudeness. The word means ==a supposed permission to behave badly==. The player
    reads just such a permission into his coach’s silence.

- id: q_word_usage_0124
  difficulty: medium
  skill: look_alike_words
  word: exact
  stimulus: Exact
  stem: Which sentence uses the word incorrectly?
  key: The dentist *exacted* the broken tooth in under a minute.
  distractors:
  - text: She *exacted* a promise from him that he would never gamble again.
    distractorType: wrong_sense
    rationale: To exact a promise is to insist on it and get it.
  - text: Years of night shifts have *exacted* a heavy toll on his health.
    distractorType: wrong_sense
    rationale: To exact a toll is to cause loss or damage.
  - text: The conquerors *exacted* tribute from every village.
    distractorType: wrong_sense
    rationale: To exact tribute is to force people to pay it.
  explanation: To pull something out is to ==extract it==. The verb “exact” means to demand and obtain
    something from a person, such as a payment or a promise, and is also used of revenge and heavy
    costs.

- id: q_word_usage_0125
  difficulty: easy
  skill: phrasal_verbs
  word: pick up
  stimulus: From the van, our radio could *pick up* only one station.
  stem: Choose the sentence in which “pick up” means what it means above.
  key: The dish can *pick up* faint signals from distant galaxies.
  distractors:
  - text: Sales of umbrellas *pick up* as soon as June arrives.
    distractorType: wrong_sense
    rationale: Sales pick up when they improve.
  - text: She *picked up* Tamil simply by chatting with her neighbours.
    distractorType: wrong_sense
    rationale: To pick up a language is to learn it informally.
  - text: A van will *pick up* the musicians from the station.
    distractorType: wrong_sense
    rationale: A van picks up passengers by collecting them.
  explanation: The van and the station suggest collecting a passenger, but the subject is ==our radio==.
    A radio picks up a station by receiving its broadcast, just as the dish detects signals from space.

- id: q_word_usage_0126
  difficulty: medium
  skill: verb_senses
  word: advance
  stimulus: To suit the bank, the signing was *advanced* by a week, to the third of May.
  stem: In which sentence is “advance” used in the same sense as above?
  key: The examination has been *advanced* from June to April.
  distractors:
  - text: The infantry *advanced* two kilometres under cover of fog.
    distractorType: wrong_sense
    rationale: Infantry advance by moving forward over the ground.
  - text: The bank agreed to *advance* the weavers two lakh rupees.
    distractorType: wrong_sense
    rationale: To advance money is to lend it or pay it before it is due.
  - text: Several theories have been *advanced* to explain the empty tomb.
    distractorType: wrong_sense
    rationale: To advance a theory is to propose it.
  explanation: The thing advanced is an appointment, and it is moved ==by a week==. To advance an
    event is to bring it forward to an earlier date, as happens when a June examination is held in
    April.

- id: q_word_usage_0127
  difficulty: hard
  skill: verb_senses
  word: answer
  stimulus: The wall we uncovered *answers* to the old traveller’s account in every detail.
  stem: Which sentence uses “answer” with the same meaning as the sentence above?
  key: A man *answering* that description was seen near the depot.
  distractors:
  - text: A flat stone will *answer* the purpose if you have no hammer.
    distractorType: wrong_sense
    rationale: A stone answers a purpose by being adequate for it, not by resembling something described.
  - text: The site engineer *answers* directly to the managing director.
    distractorType: wrong_sense
    rationale: This shares the preposition, but means that the engineer is accountable to a superior.
  - text: The contractor will have to *answer* for the collapse of the wall.
    distractorType: wrong_sense
    rationale: To answer for a collapse is to take the blame for it.
  explanation: “Answers to” often means “reports to”, but a wall has no superior. It agrees with the
    account ==in every detail==, so the verb means “matches”. A man who answers a description corresponds
    to it in the same way.

- id: q_word_usage_0128
  difficulty: medium
  skill: noun_senses
  word: bearing
  stimulus: Whether the soldier was on duty has a direct *bearing* on his claim.
  stem: Choose the sentence in which “bearing” means what it means above.
  key: The defendant’s wealth has no *bearing* on this case.
  distractors:
  - text: His upright *bearing* marked him out as an old soldier.
    distractorType: wrong_sense
    rationale: An upright bearing is a way of holding oneself.
  - text: The navigator took a *bearing* on the distant lighthouse.
    distractorType: wrong_sense
    rationale: A navigator’s bearing is a compass direction.
  - text: A worn *bearing* was making the front wheel squeal.
    distractorType: wrong_sense
    rationale: A wheel’s bearing is a machine part that reduces friction.
  explanation: The word does not describe how the soldier stands or walks. A fact that has a bearing
    ==on his claim== is relevant to it. The defendant’s wealth is said to lack exactly that relevance.
