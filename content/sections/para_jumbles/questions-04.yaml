- id: q_para_jumbles_0075
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      In the 1850s, a hostess who wished to dazzle her guests could hardly do better than a necklace
      of aluminium.
    - >-
      ==The metal== was not rare, since common clay is full of it, but it was extraordinarily
      difficult to extract.
    - >-
      Two young chemists, working separately, ==overcame the difficulty== in 1886 with the help of
      an electric current.
    - >-
      Nothing about the substance ==had changed except its price==, yet within a generation it had
      moved from the jewel box to the kitchen.
  links:
    - >-
      “The metal” is aluminium, and the trouble of extracting it explains why it could dazzle
      guests.
    - >-
      “The difficulty” that the chemists overcame is that of extracting the metal.
    - >-
      The change in price is the result of the new electrical method.
  explanation: >-
    A surprising fact opens, and its explanation follows: the metal was precious because it was hard
    to extract. ==Removing the difficulty removes the value==, so the chemists come before the fall
    in price. The jewel box at the end recalls the necklace.

- id: q_para_jumbles_0076
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Critics of the familiar wall map complain that it makes Greenland look as big as Africa, which
      is fourteen times its size.
    - >-
      They are right about the effect, but ==wrong to suppose that an honest alternative exists==.
    - >-
      The skin of a sphere ==cannot be laid flat== without stretching something, whether area, angle
      or distance.
    - >-
      Mercator, who was drawing for sailors, ==gave up the first to preserve the second==, and his
      customers reached port.
    - >-
      If there is ==blame to be assigned==, it belongs to whoever hung a navigator’s instrument in a
      geography classroom.
  links:
    - >-
      “They” are the critics, whose complaint the writer partly accepts and partly rejects.
    - >-
      The impossibility of flattening a sphere explains why no wholly honest map exists.
    - >-
      “The first” and “the second” are area and angle in the list of things that may be stretched.
    - >-
      The map can be called a navigator’s instrument only after we learn that it was drawn for
      sailors.
  explanation: >-
    The sentence about the sphere looks like an opener, but it is ==the reason why no honest
    alternative exists==, and it must sit just before “the first” and “the second”, which refer to
    its list. Once Mercator’s choice has been justified, the blame can be passed to those who
    misused his map.

- id: q_para_jumbles_0077
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      In the early days of professional basketball, a team that got ahead could simply hold the ball
      until time ran out.
    - >-
      ==The tactic== was perfectly legal, and so dull that spectators began to stay at home.
    - >-
      ==To win them back==, the league ruled in 1954 that a side must shoot within twenty-four
      seconds or lose possession.
    - >-
      Scores ==leapt in the very first season==, and the crowds soon followed them upwards.
  links:
    - >-
      “The tactic” is holding the ball until time runs out.
    - >-
      “Them” refers to the spectators who had begun to stay at home.
    - >-
      “The very first season” is the first one played under the twenty-four-second rule.
  explanation: >-
    A bad habit leads to a loss, the loss to a rule, and the rule to a result. The rule deals with
    holding the ball, but it cannot follow the opener directly, because ==“win them back” needs the
    missing spectators==.

- id: q_para_jumbles_0078
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      If a fruit exists in order to be eaten, why should the chilli go to such trouble to be
      painful?
    - >-
      ==The answer== is that the plant is particular about who does the eating.
    - >-
      ==Mammals are poor customers==, since their teeth crush the seeds, whereas birds swallow them
      whole and drop them far away.
    - >-
      The burning chemical acts ==on the former and not on the latter==, so it works less like a
      wall than like a doorman.
  links:
    - >-
      “The answer” responds to the question of why a fruit should be painful.
    - >-
      The difference between mammals and birds explains why the plant should care who eats it.
    - >-
      “The former” and “the latter” are mammals and birds, in that order.
  explanation: >-
    The question is answered briefly, and the answer is then unpacked. We learn which eaters the
    plant would prefer, and finally how it selects them. ==“The former” and “the latter” need two
    groups just named==, so the burning chemical follows the mammals and birds.

- id: q_para_jumbles_0079
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      Food was being sealed in metal cans for about forty years before anybody patented a tool for
      opening them.
    - >-
      ==The delay== is less foolish than it sounds, for the early containers were made of thick
      iron.
    - >-
      No small blade could have ==cut through such walls==, and soldiers attacked their dinners with
      hammers and chisels.
    - >-
      Only when ==thin steel replaced the heavier metal== did a gadget for the kitchen drawer become
      worth inventing.
  links:
    - >-
      “The delay” is the forty years between the can and its opener.
    - >-
      “Such walls” are the thick iron sides of the early containers.
    - >-
      Thin steel ends the period in which cans had to be attacked with hammers and chisels.
  explanation: >-
    An odd fact opens, and “The delay” begins to excuse it. ==“Such walls” must directly follow the
    thick iron==, since it would be wrong after thin steel. The change of material comes last and
    explains why the opener finally arrived.

- id: q_para_jumbles_0080
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      A reed warbler will throw out an egg that differs only slightly from her own, in case a cuckoo
      has laid it.
    - >-
      It is baffling that ==so sharp a judge== will then feed a chick several times her size without
      a flicker of doubt.
    - >-
      One suggestion starts from how such birds ==come by their standards==, which is by memorising
      whatever their first nest contains.
    - >-
      An impostor’s egg ==would lie there among genuine ones==, but its hatchling evicts every rival
      and would be the only model on offer.
    - >-
      A mother who ==learnt from that model== would reject her own young for life, so it is safer
      never to learn chicks at all.
  links:
    - >-
      “So sharp a judge” is the warbler who can detect a slightly different egg.
    - >-
      “One suggestion” begins to explain the baffling difference between her treatment of eggs and
      of chicks.
    - >-
      “There” is the first nest, whose contents the bird memorises.
    - >-
      “That model” is the cuckoo chick left alone in the first nest.
  explanation: >-
    A skill is followed by a puzzling blind spot, and the rest is one explanation. It needs three
    steps: birds learn from their first nest, ==a cuckoo chick would be alone in that nest==, and
    learning from it would be disastrous. “There” and “that model” hold the steps in order.

- id: q_para_jumbles_0081
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      Two children can share a cake fairly without a ruler, a pair of scales or an adult to keep the
      peace.
    - >-
      ==One of them== is given the knife and told to divide it however she likes.
    - >-
      ==The other== then has first choice of the two pieces that she has made.
    - >-
      ==Knowing that this is coming==, the cutter has every reason to make the portions as equal as
      she possibly can.
  links:
    - >-
      “One of them” picks out one of the two children and begins the method.
    - >-
      “The other” is the second child, who chooses after the first has cut.
    - >-
      What the cutter knows is coming is the other child’s first choice.
  explanation: >-
    The claim comes first and the method follows, with “One of them” before “The other”. The
    sentence on the cutter’s care describes an earlier moment than the choosing, yet it is told
    last, because ==“this” has to refer to the other child’s choice==.

- id: q_para_jumbles_0082
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      We think of the screened voting booth as a right: nobody may make us reveal what we did there.
    - >-
      Its real strength is that ==we cannot reveal it even if we want to==.
    - >-
      We may ==say what we like afterwards==, of course, but there is no way of backing the claim
      with proof.
    - >-
      Nobody will ==pay for goods== whose delivery can never be checked, and so the trade in votes
      withers.
    - >-
      The citizen who cheerfully photographs her ballot is ==supplying the missing receipt==, and
      not merely waiving a privilege of her own.
  links:
    - >-
      Being unable to reveal a vote is contrasted with merely not being forced to reveal it.
    - >-
      “Of course” concedes that we can talk about our vote and explains in what sense we cannot
      reveal it.
    - >-
      The delivery that can never be checked is the vote for which there is no proof.
    - >-
      The “missing receipt” is the proof of delivery without which votes cannot be sold.
  explanation: >-
    The usual view gives way to a stronger one, which “of course” then clarifies: we can tell but
    cannot prove. The writer next ==turns proof into the language of trade==, with goods and
    delivery. “The missing receipt” continues that image, so the photographer must follow the trade
    in votes.

- id: q_para_jumbles_0083
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      Health workers fighting smallpox in Nigeria in 1966 had far too little vaccine to protect
      everybody.
    - >-
      They decided to ==spend what they had== on the families and neighbours of people already ill.
    - >-
      The virus, finding ==each victim surrounded by a ring of immunity==, had nowhere to go, and
      the outbreak ended.
    - >-
      ==A method adopted out of poverty== had worked so well that it was later used even where
      supplies were plentiful.
  links:
    - >-
      “What they had” is the small stock of vaccine.
    - >-
      The ring of immunity is made of the vaccinated families and neighbours.
    - >-
      The method can be said to have “worked so well” only after the outbreak has ended.
  explanation: >-
    A shortage forces a decision, the decision has a result, and the result changes later practice.
    The closing sentence recalls the shortage with “out of poverty”, but ==“had worked so well”
    looks back on a success== that must already have been reported.

- id: q_para_jumbles_0084
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      The last digit of a bank card’s number is not really part of the account number at all.
    - >-
      ==It is calculated from the others==, by a formula chosen so that altering any one of them
      changes the result.
    - >-
      When you fill in a payment form, the website ==repeats the sum== and compares its answer with
      what you have typed.
    - >-
      ==A mismatch== is how it can tell you, before it has even contacted the bank, that your finger
      has slipped.
  links:
    - >-
      “It” is the last digit, and “the others” are the remaining digits of the number.
    - >-
      The sum that the website repeats is the formula by which the last digit was calculated.
    - >-
      A mismatch is one possible outcome of the website’s comparison.
  explanation: >-
    The opener says what the last digit is not, and the next sentence says what it is. Only then can
    a website ==repeat the sum==. “A mismatch” needs two things to have been compared, and the “it”
    in that sentence is the website, not the digit.

- id: q_para_jumbles_0085
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      A river crossing flat country flows fastest on the outside of each bend, where it eats away
      the bank.
    - >-
      The bend ==therefore grows== wider and wider, until it forms a loop whose two ends almost
      touch.
    - >-
      Sooner or later a flood breaks through ==the narrow neck between them==, and the river takes
      the short cut.
    - >-
      Silt then seals off ==the abandoned channel==, leaving a curved lake in the middle of the
      fields.
  links:
    - >-
      The bend grows because the river keeps eating away its outer bank.
    - >-
      “The narrow neck” lies between the two ends of the loop.
    - >-
      The channel is abandoned when the river takes the short cut.
  explanation: >-
    Follow the shape as it changes from a bend to a loop, and from a short cut to a lake. “Between
    them” needs the two ends of the loop, and ==nothing is “abandoned” until the river has broken
    through==, so the silt comes last.

- id: q_para_jumbles_0086
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Once former employees could read their references, and sue over them, managers stopped writing
      anything unkind.
    - >-
      It might seem that ==a letter which can only praise== must be useless to the person who
      receives it.
    - >-
      Recruiters, however, ==simply moved the zero==, treating “satisfactory” as a warning and
      “good” as lukewarm.
    - >-
      Much the same information ==gets through as before==, so long as both parties know the code.
    - >-
      The victim is the candidate whose old boss ==does not==, and who calls her good because she
      is.
  links:
    - >-
      The letter that can only praise is the result of managers’ ceasing to write anything unkind.
    - >-
      “However” answers the idea that such letters are useless by showing how recruiters read them.
    - >-
      “The code” is the shifted scale on which mild praise counts as criticism.
    - >-
      “Does not” completes “know the code” and introduces the case in which the system fails.
  explanation: >-
    A change is followed by its apparent consequence and then its real one. The recruiters’ new
    scale becomes “the code”, and the system works on condition that everyone knows it. ==The boss
    who “does not” breaks that condition==, so the unlucky candidate closes the paragraph.

- id: q_para_jumbles_0087
  difficulty: easy
  skill: contrast_and_concession
  sentences:
    - >-
      A whole onion can sit under your nose all day without producing a single tear.
    - >-
      ==This is because== the two ingredients of its weapon are stored apart, in separate
      compartments of each cell.
    - >-
      A knife ==breaks down the partitions==, and the chemicals combine to release a stinging gas.
    - >-
      ==That vapour== was meant for some animal gnawing at the bulb underground, and the cook is
      merely an accidental victim.
  links:
    - >-
      The separate storage of the ingredients explains why a whole onion is harmless.
    - >-
      “The partitions” are the walls between the compartments in which the ingredients are stored.
    - >-
      “That vapour” is the stinging gas released by cutting.
  explanation: >-
    The harmless whole onion comes first, with its explanation. The knife changes the situation by
    ==bringing together what was stored apart==. The gas has to be released before the last sentence
    can call it “That vapour” and say whom it was meant for.

- id: q_para_jumbles_0088
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      The geologists who rejected the idea of drifting continents are now remembered as stubborn
      fools.
    - >-
      They had, after all, ==been shown matching coastlines== and identical fossils on opposite
      sides of an ocean.
    - >-
      ==What they had not been shown== was any force capable of pushing a continent through solid
      rock.
    - >-
      ==Their objection was sound==, for continents do no such thing: they ride on plates that carry
      the sea floor along too.
  links:
    - >-
      “After all” introduces the evidence that makes the geologists’ refusal look foolish.
    - >-
      “What they had not been shown” is set against the coastlines and fossils that they had been
      shown.
    - >-
      “No such thing” refers to pushing through solid rock, the point on which the geologists
      objected.
  explanation: >-
    The harsh verdict comes first, with the evidence that seems to justify it. The defence begins
    with ==the contrast between “been shown” and “not been shown”==. The last sentence upholds their
    objection, and “no such thing” ties it to continents being pushed through rock.

- id: q_para_jumbles_0089
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      A college can truthfully advertise an average class of twenty while most of its students sit
      in crowds.
    - >-
      ==Suppose== that it runs nine seminars of ten people each and a single lecture for a hundred
      and ten.
    - >-
      The principal ==counts rooms==, and finds that nine out of ten are pleasantly small.
    - >-
      An inspector who ==stopped people at the gate instead== would find that more than half had
      just left the big one.
    - >-
      ==Neither has miscounted==; crowded things simply have more witnesses than empty ones do.
  links:
    - >-
      “Suppose” introduces figures to show how the advertisement and the crowds can both be real.
    - >-
      The principal’s nine small rooms out of ten are the seminars in the example.
    - >-
      “Instead” sets counting people against the principal’s method of counting rooms.
    - >-
      “Neither” refers to the principal and the inspector, whose results seem to conflict.
  explanation: >-
    A paradox is stated and then given numbers. The same numbers are ==counted in two ways, by room
    and by person==, and “instead” marks which way comes second. “Neither” could seem to refer to
    the college and its students, but only the principal and the inspector have done any counting.

- id: q_para_jumbles_0090
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Now that any word in a book can be found in an instant, the index looks like a relic.
    - >-
      ==A search, though==, retrieves only the terms that the author happened to use.
    - >-
      He may ==write ten pages about jealousy== without once naming it, and mention it elsewhere
      merely in passing.
    - >-
      The machine will ==miss the former and proudly report the latter==, whereas a human compiler
      does just the opposite.
    - >-
      What ==she supplies== is evidence that someone has read the book with your question in mind.
  links:
    - >-
      “Though” begins the defence of the index by pointing to a limit of instant searching.
    - >-
      “He” is the author, and the unnamed jealousy shows how his terms can differ from his subject.
    - >-
      “The former” is the long discussion that never names jealousy, and “the latter” is the passing
      mention.
    - >-
      “She” is the human compiler who has just been contrasted with the machine.
  explanation: >-
    An appearance is challenged, and an example supports the challenge. The example offers ==two
    passages, one important and one trivial==, which “the former” and “the latter” then sort. Keep
    the two people apart: “He” is the author, while “she” is the compiler of the index.

- id: q_para_jumbles_0091
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      Ilango left his notebook, with two years of field observations in it, on a bus to Thanjavur.
    - >-
      He had ==given up hope of it== when, a month later, a parcel arrived from a stranger.
    - >-
      ==She explained in a covering note== that she had kept the book so long because she could not
      stop reading it.
    - >-
      ==In a postscript==, she added that he had misidentified the heron on page forty.
  links:
    - >-
      The thing that he had given up hope of is the notebook left on the bus.
    - >-
      “She” is the stranger, and her note comes with the parcel.
    - >-
      A postscript in which she “added” something must follow the main part of her note.
  explanation: >-
    The loss comes before the return. The parcel introduces a stranger, who can then be called
    “She”. Two sentences report what she wrote, and ==a postscript always follows the note itself==,
    as the word “added” confirms.

- id: q_para_jumbles_0092
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      Many offices make their staff choose a new password every month, so that a stolen one will
      soon be worthless.
    - >-
      ==The policy== would work well if people could memorise twelve unrelated strings of nonsense a
      year.
    - >-
      ==Since they cannot==, they keep the old word and raise the number on the end by one.
    - >-
      A thief who holds the version from March ==needs little imagination== to arrive at the one for
      April.
  links:
    - >-
      “The policy” is the monthly change of password.
    - >-
      What people cannot do is memorise twelve unrelated passwords a year.
    - >-
      The thief’s guess is easy because people merely raise the final number by one.
  explanation: >-
    A rule and its purpose come first, then the condition on which it depends. ==“Since they cannot”
    denies that condition== and describes what people do instead. The thief appears last, showing
    that the stolen password of the opening sentence is not worthless after all.

- id: q_para_jumbles_0093
  difficulty: easy
  skill: question_and_answer
  sentences:
    - >-
      A dung beetle rolls its ball away in a remarkably straight line, even on a night with no moon.
    - >-
      Wondering ==what it could be steering by==, scientists took some of the insects into a
      planetarium.
    - >-
      Under ==the artificial sky==, the beetles held their course even when only the faint band of
      the Milky Way was shown.
    - >-
      When ==that too was switched off==, they began to wander about in circles.
  links:
    - >-
      The scientists’ question arises from the beetle’s straight course on a moonless night.
    - >-
      “The artificial sky” is the dome of the planetarium.
    - >-
      “That too” is the band of the Milky Way, the last light left on.
  explanation: >-
    An observation prompts an experiment, and the experiment has two stages. The planetarium must be
    mentioned before “the artificial sky”. ==“That too was switched off” removes the last remaining
    light==, so it follows the stage in which the Milky Way alone was shown.

- id: q_para_jumbles_0094
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Stage actors who move to the cinema are constantly being told to do less.
    - >-
      They assume that ==the reason is the camera’s closeness==, and that is part of it.
    - >-
      ==But an audience== shown a blank face and then a bowl of soup will swear that it has seen
      hunger.
    - >-
      ==Replace the second shot== with a coffin, and the identical expression is admired for its
      grief.
    - >-
      A performer who ==insists on supplying the emotion== is competing with the editor, who was
      going to get it for nothing.
  links:
    - >-
      “The reason” is the reason for the advice to do less.
    - >-
      “But” introduces the other part of the reason, which the camera’s closeness does not cover.
    - >-
      “The second shot” is the bowl of soup, and “the identical expression” is the blank face.
    - >-
      The editor gets emotion for nothing because the choice of shot has been shown to create both
      hunger and grief.
  explanation: >-
    Advice is followed by a partial explanation, and ==“part of it” promises another part==. That
    part arrives as a two-stage example, soup and then coffin, without being named. Only the last
    sentence names it, by saying that the editor supplies the emotion, which explains the opening
    advice.

- id: q_para_jumbles_0095
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      When a wicket falls late in the day, a cricket captain will often send in one of his worst
      batters.
    - >-
      The idea is that if anyone must ==face the fading light==, it had better be someone whom the
      team can spare.
    - >-
      ==The trouble with this logic== is that such a player is far more likely to get out.
    - >-
      ==When he does==, the star whom he was meant to protect has to come in anyway, with the light
      worse and the bowlers delighted.
  links:
    - >-
      “The idea” explains why a captain would send in a poor batter late in the day.
    - >-
      “This logic” is the reasoning that an expendable player should take the risk.
    - >-
      “When he does” means when the weak batter gets out.
  explanation: >-
    A puzzling practice is followed by its justification, and only then by the objection, since
    ==“this logic” needs a piece of reasoning== and not just a custom. “When he does” completes “get
    out” and shows how the plan defeats its own purpose.

- id: q_para_jumbles_0096
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      Nobody adds yeast to idli batter, and yet it doubles in size overnight.
    - >-
      ==The work is done by== bacteria that were already living on the rice and lentils, and that
      give off gas as they feed.
    - >-
      ==These invisible cooks== are lively in a warm kitchen but become sluggish in the cold.
    - >-
      ==Hence the despair== of people who move north, follow the family recipe exactly and wake in
      January to a flat, grey paste.
  links:
    - >-
      “The work” is the raising of the batter, which happens without yeast.
    - >-
      “These invisible cooks” are the bacteria on the rice and lentils.
    - >-
      The failure of the batter in a northern January follows from the bacteria’s sluggishness in
      the cold.
  explanation: >-
    A small mystery is solved by the bacteria, which are then renamed “These invisible cooks”.
    “Hence” introduces a consequence, and a flat batter in January ==follows only from the point
    about cold==, so that point must come just before it.

- id: q_para_jumbles_0097
  difficulty: medium
  skill: claim_and_example
  sentences:
    - >-
      Some goods are put on sale with no expectation that anybody will buy them.
    - >-
      The lobster at the top of a restaurant’s menu, at four thousand rupees, ==may be one of
      these==.
    - >-
      ==Its job== is to sit beside the prawns, which cost eighteen hundred and would otherwise seem
      outrageous.
    - >-
      The diner who ==orders them== spends more than she had intended and goes home feeling rather
      thrifty.
  links:
    - >-
      “One of these” offers the lobster as an example of goods that nobody is expected to buy.
    - >-
      “Its job” explains what the lobster is for, if it is not there to be bought.
    - >-
      “Them” refers to the prawns, which now seem moderate in price.
  explanation: >-
    A general claim leads to an example, and the example is explained. If the lobster is not meant
    to sell, ==it must have some other job==. The diner shows the job being done, and the plural
    “them” can refer only to the prawns.

- id: q_para_jumbles_0098
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      To an accountant, a hospital bed that stands empty is a bed that need not have been bought.
    - >-
      ==The reasoning would be flawless== if only people could be persuaded to fall ill by
      appointment.
    - >-
      Emergencies ==come in clumps==, and a ward that is nearly full on an average day will overflow
      on a bad one.
    - >-
      Patients ==then wait on trolleys==, get worse and stay longer, so that one bad day breeds
      several more.
    - >-
      ==The apparent waste== was what kept this spiral from starting, though no ledger has a column
      for that.
  links:
    - >-
      “The reasoning” is the accountant’s view that an empty bed is unnecessary.
    - >-
      Emergencies that come in clumps are the reality set against falling ill by appointment.
    - >-
      Patients wait on trolleys when the ward overflows.
    - >-
      “This spiral” is the way in which one bad day breeds several more.
  explanation: >-
    A view is stated and then granted on an impossible condition. The sentence on emergencies has no
    connector, but it ==says why the condition fails==. Overflow leads to the spiral, and only after
    that can the empty bed, now called “the apparent waste”, be given its real purpose.

- id: q_para_jumbles_0099
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      In 1913 Harry Brearley was testing new kinds of steel, in the hope of making gun barrels that
      would wear out more slowly.
    - >-
      ==One of his samples==, which contained a good deal of chromium, refused to be marked by the
      acids in his laboratory.
    - >-
      He realised that ==a metal which could resist these== would also stand up to vinegar and lemon
      juice.
    - >-
      Since he lived in ==a city famous for its cutlery==, he did not have far to carry the idea.
  links:
    - >-
      “One of his samples” is one of the new steels that Brearley was testing.
    - >-
      “These” are the laboratory acids that failed to mark the sample.
    - >-
      “The idea” is his realisation that the metal would resist food acids, which is what makes it
      useful for cutlery.
  explanation: >-
    The search for one thing leads to the discovery of another. An odd sample comes first, then what
    Brearley realised about it, then what he did. ==Vinegar and lemon juice are the bridge== between
    a laboratory acid and the cutlery trade.

- id: q_para_jumbles_0100
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Old cookery books exasperate us with instructions such as “add enough flour and bake until
      done”.
    - >-
      We take ==the vagueness== as a sign that their authors did not much care about results.
    - >-
      Yet when no two ovens or sacks of flour were alike, ==a fixed quantity or time== would have
      been wrong more often than right.
    - >-
      The only advice that ==could travel between such kitchens== was to watch the food and use
      one’s judgement.
    - >-
      Our grams and minutes, then, show that ==the world has become more uniform==, rather than that
      cooks have become more careful.
  links:
    - >-
      “The vagueness” is that of instructions such as “enough” and “until done”.
    - >-
      “Yet” disputes the charge of not caring by showing that precision would have misled.
    - >-
      “Such kitchens” are those in which no two ovens or sacks of flour were alike.
    - >-
      The lesson about modern precision can be drawn once the old vagueness has been shown to suit
      varied kitchens.
  explanation: >-
    A complaint leads to a hasty judgement, which “Yet” answers in two steps: exact figures would
    have failed, so ==judgement was the only useful advice==. The remark on grams and minutes is the
    conclusion, marked by “then”: it compares our kitchens with the varied ones just described.

- id: q_para_jumbles_0101
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      Newcomers to a concert of Indian classical music often wonder about the player at the back,
      who sounds the same few notes all evening.
    - >-
      Her part ==seems so slight== that they suppose the singer could manage without it.
    - >-
      But in this music ==a note has no character on its own==, and sounds restful or yearning only
      by its distance from a fixed pitch.
    - >-
      ==By keeping that pitch always in the air==, she provides the horizon against which everything
      else is seen to rise and fall.
  links:
    - >-
      “Her part” is the repetition of the same few notes by the player at the back.
    - >-
      “But” begins to correct the supposition that the singer could do without her.
    - >-
      “That pitch” is the fixed one from which every other note takes its character.
  explanation: >-
    The listeners’ puzzlement leads to a wrong guess, and “But” introduces the principle that
    corrects it. The two sentences about the player are not neighbours: ==“that pitch” needs the
    fixed pitch== to have been explained before her real role can be stated.
